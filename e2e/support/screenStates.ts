import type {AppDriver} from './appDriver';

export const LONG_NAME =
  'Sunday club ride over the Großglockner Hochalpenstraße with the long way home';

/** Ends on the Settings tab. */
export async function selectImperialUnits(app: AppDriver) {
  await app.openTab('Settings');
  await app.page.getByLabel('Units', {exact: true}).click();
  await app.page.getByTestId('Imperial').click();
}
