import {AccountRepository} from '../../server/src/accounts/accountRepository';
import type {ServerDependencies} from '../../server/src/dependencies';
import {measureSegment} from '../../server/src/segments/measureSegment';
import {SegmentRepository} from '../../server/src/segments/segmentRepository';
import {listPublicSegments} from '../region/demoSegments';

const OWNER_EMAIL = 'segments@example.com';

/** Publishes the demo region's segments, unless the database has them already. */
export async function installDemoSegments(
  dependencies: ServerDependencies,
): Promise<void> {
  const accountId = await new AccountRepository(dependencies).upsertAccount(
    OWNER_EMAIL,
  );
  const segments = new SegmentRepository(dependencies.database, accountId);
  if ((await segments.countOwnSegments()) === 0) {
    for (const draft of listPublicSegments()) {
      await segments.insertSegment(measureSegment(draft));
    }
  }
}
