import type {AppDriver} from './support/appDriver';
import {pickFiles, receiveFile} from './support/fileActions';
import {test} from './support/fixtures';
import {openDemoHistory} from './support/historyActions';

async function openBackup(app: AppDriver) {
  await app.openTab('Settings');
  await app.pressButton(/Backup and restore/);
}

test('a backup file restores History after a reinstall', async ({app}) => {
  await openDemoHistory(app);
  await openBackup(app);
  const archive = await receiveFile(app, 'Export everything');
  await app.restartApp('Reinstall the app');
  await app.openHome();
  await app.openTab('History');
  await app.expectText('No activities yet');

  await openBackup(app);
  await pickFiles(app, 'Restore from a file', [archive]);
  await app.pressButton('Done');
  await app.pressButton('Back');

  await app.openTab('History');
  await app.expectLabel('Totals chart');
});
