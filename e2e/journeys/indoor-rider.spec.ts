import {expect, test} from '../support/fixtures';
import {pairSensor} from '../support/sensorActions';
import {purchasePlus} from '../support/signIn';

test('an indoor rider follows a plan on a trainer with location denied', async ({
  app,
}) => {
  test.slow();

  await test.step('set up the app without location', async () => {
    await app.openApp('Deny location');
    await app.selectOption('Indoor ride');
    await app.submitOnboarding('80');
    await app.expectText('Not allowed. You can still record indoor rides.');
    await app.pressButton('Get started');
  });

  await test.step('pair the trainer', async () => {
    await app.pressButton('Sensors');
    await pairSensor(app, 'Smart trainer 3F1');
    await app.pressButton('Back');
  });

  await test.step('subscribe for a plan', async () => {
    await app.openTab('Training');
    await app.selectOption('Plan');
    await app.pressButton(/Choose a plan/);
    await app.pressButton(/Build your FTP/);
    await app.pressButton('Start this plan');
    await purchasePlus(app);
    await app.pressButton('Add to calendar');
  });

  await test.step('start its first workout from Home', async () => {
    await app.openTab('Home');
    await app.pressButton(/^Select /);
    await app.fillField('FTP', '200');
    await app.pressButton('Save and continue');
    await expect(app.getButton(/^Deselect /)).toBeVisible();
    await app.recordActivity('Ride', 30);
  });

  await test.step('let the trainer hold the targets', async () => {
    await app.expectLabel(/^Power 3 s: \d+ W, On target/);
    await app.advanceUntilVisible(app.getText('Workout complete'), 600);
  });

  await test.step('see the progress of the plan', async () => {
    await app.saveActivity('First session');
    await app.pressButton(/^First session/);
    await app.expectText(/^(9\d|100)% on target/);
    await app.pressButton('Back');
    await app.openTab('Training');
    await app.expectText(/1 of \d+ (workouts )?done/);
  });
});
