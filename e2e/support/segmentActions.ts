import type {AppDriver} from './appDriver';

/** Opens Segments and lets one fix arrive. */
export async function openSegments(app: AppDriver) {
  await app.openTab('Routes');
  await app.selectOption('Segments');
  await app.advanceTime(1);
}
