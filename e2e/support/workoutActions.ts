import type {AppDriver} from './appDriver';

export async function openWorkout(app: AppDriver, name: string) {
  await app.fillField('Search workouts', name);
  await app.getText(name).first().click();
}

export async function enterThreshold(
  app: AppDriver,
  label: string,
  text: string,
) {
  await app.fillField(label, text);
  await app.pressButton('Save and continue');
}
