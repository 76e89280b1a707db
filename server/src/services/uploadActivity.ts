import {FILE_CONTENT_TYPES} from '../../../contract/files';
import type {ServerDependencies} from '../dependencies';
import {ApiError} from '../http/apiError';
import type {ServiceConnection} from './serviceConnection';

const UPLOAD_TIMEOUT_MS = 60_000;
/** After this time, the process that holds a lease is assumed to have ended. */
const LEASE_DURATION_MS = 2 * UPLOAD_TIMEOUT_MS;
const DUPLICATE_STATUS = 409;
const UPLOAD_CONDITION =
  'account_id = $1 AND service_id = $2 AND activity_id = $3';

interface Upload {
  activityId: string;
  name: string;
  /** A FIT file. */
  content: Buffer;
}

async function sendUpload(
  connection: ServiceConnection,
  {activityId, name, content}: Upload,
): Promise<void> {
  const {id, formFields, uploadUrl} = connection.service;
  const form = new FormData();
  for (const [field, value] of Object.entries(formFields)) {
    form.set(field, value.split('{name}').join(name));
  }
  const file = new Blob([new Uint8Array(content)], {
    type: FILE_CONTENT_TYPES.fit,
  });
  form.set('file', file, `${activityId}.fit`);
  const {ok, status} = await connection.sendRequest(uploadUrl, {
    method: 'POST',
    body: form,
    signal: AbortSignal.timeout(UPLOAD_TIMEOUT_MS),
  });
  if (!ok && status !== DUPLICATE_STATUS) {
    const message = `Service ${id} refused the upload with status ${status}`;
    throw new ApiError(422, 'uploadRejected', message);
  }
}

/** Idempotent: an activity that the service has accepted is not sent again. */
export async function uploadActivity(
  {clock, database}: ServerDependencies,
  connection: ServiceConnection,
  upload: Upload,
): Promise<void> {
  const key = [connection.accountId, connection.service.id, upload.activityId];
  const completedUpload = await database.query(
    `SELECT FROM service_uploads WHERE ${UPLOAD_CONDITION} AND lease_expires_at IS NULL`,
    key,
  );
  if (completedUpload.rowCount === 1) {
    return;
  }
  const timeMs = clock.getTimeMs();
  const lease = await database.query(
    `INSERT INTO service_uploads AS upload VALUES ($1, $2, $3, $4)
     ON CONFLICT (account_id, service_id, activity_id)
     DO UPDATE SET lease_expires_at = $4 WHERE upload.lease_expires_at <= $5`,
    [...key, new Date(timeMs + LEASE_DURATION_MS), new Date(timeMs)],
  );
  if (lease.rowCount === 0) {
    const message = `Another request is uploading activity ${upload.activityId}`;
    throw new ApiError(503, 'uploadInProgress', message);
  }
  try {
    await sendUpload(connection, upload);
  } catch (error) {
    await database.query(
      `DELETE FROM service_uploads WHERE ${UPLOAD_CONDITION}`,
      key,
    );
    throw error;
  }
  await database.query(
    `UPDATE service_uploads SET lease_expires_at = NULL WHERE ${UPLOAD_CONDITION}`,
    key,
  );
}
