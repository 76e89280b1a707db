import {expect, test} from './support/fixtures';

test('a new user records a ride that appears in History', async ({app}) => {
  await app.openHome();

  await app.recordActivity('Ride', 601);
  await app.saveActivity('First ride');
  await app.pressButton(/First ride/);

  // 600 s at 9 m/s; the first fix only sets the starting point.
  await app.expectLabel('Distance: 5.40 km');
});

test('a swipe shows the next data screen', async ({app}) => {
  await app.openHome();
  await app.recordActivity('Ride', 10);

  await app.swipeLeft();

  await expect(app.page.getByLabel('Lap time: 0:10').first()).toBeInViewport();
});

test('the touch lock blocks swipes', async ({app}) => {
  await app.openHome();
  await app.recordActivity('Ride', 10);

  await app.pressButton('Lock the screen');
  await app.swipeLeft();

  await app.expectLabel('1 of 3');
});

test('a restarted app opens on the same recording', async ({app}) => {
  await app.openHome();
  await app.recordActivity('Ride', 601);

  await app.restartApp();

  await app.expectLabel('Distance: 5.40 km');
});
