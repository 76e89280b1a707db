import {receiveFile} from '../support/fileActions';
import {expect, test} from '../support/fixtures';

// The simulated runner covers 3.2 m/s, which is 8:23 per mile.
test('a free runner records in miles without an account or sensors', async ({
  app,
}) => {
  await test.step('set up the app', async () => {
    await app.openApp('Move all sensors away');
    await app.selectOption('Run');
    await app.selectOption('Imperial');
    await app.submitOnboarding('160');
    await app.advanceUntilVisible(app.getText('GPS ready'));
    await app.expectLabel(/^Weather: 64 °F, wind 9 mph/);
  });

  await test.step('start from the empty History', async () => {
    await app.openTab('History');
    await app.runControl('Run');
    await app.pressButton('Start a run');
    await app.advanceTime(510);
    await app.expectLabel('Pace: 8:23 /mi');
    await app.expectSpeech(/1 mile/);
  });

  await test.step('wait at a crossing', async () => {
    await app.runControl('Stop');
    await app.advanceTime(30);
    await app.expectText('Auto-paused');
    await app.runControl('Run');
    await app.advanceTime(100);
    await expect(app.getText('Auto-paused')).toBeHidden();
  });

  await test.step('review the run', async () => {
    await app.saveActivity('Lakeside run');
    await app.pressButton(/^Lakeside run/);
    // 609 s at 3.2 m/s.
    await app.expectLabel('Distance: 1.21 mi');
    await app.selectOption('Splits');
    // The first mile includes the second before the first fix.
    await app.expectLabel(/^1: 8:24/);
  });

  await test.step('export the run', async () => {
    await app.pressButton('Activity options');
    await app.pressButton(/^Export/);
    const {buffer} = await receiveFile(app, /GPX/);
    expect(buffer.toString()).toContain('<name>Lakeside run</name>');
  });
});
