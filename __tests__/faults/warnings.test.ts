import {
  launchBackgroundRide,
  rideWithFault,
  setFault,
  SPOKEN_WARNINGS,
} from './support/faults';

function countUtterances({device}, expectedText: string) {
  return device.speech.listTexts().filter(text => text === expectedText).length;
}

describe.each([
  ...Object.entries(SPOKEN_WARNINGS),
  ['status401', 'Live tracking has stopped. Sign in again to continue.'],
])('%s with the screen locked', (faultName, expectedText) => {
  it('is spoken once', async () => {
    const phone = await launchBackgroundRide();

    await rideWithFault(phone, faultName, 90);

    expect(countUtterances(phone, expectedText)).toBe(1);
  });

  it('makes a sound with the voice off', async () => {
    const phone = await launchBackgroundRide(undefined, {
      settings: {isVoiceEnabled: false},
    });

    await rideWithFault(phone, faultName, 10);

    expect(phone.device.soundPlayer.playedSounds).toContain('warning');
  });

  it('is named in the notification', async () => {
    const phone = await launchBackgroundRide();

    await setFault(phone, faultName, true);
    await phone.advanceTime(10);

    expect(phone.device.foregroundService.notification.body).toContain(
      expectedText.split('.')[0],
    );
  });
});

it('repeats the warning about a full disk after 10 minutes', async () => {
  const phone = await launchBackgroundRide();

  await rideWithFault(phone, 'fullDisk', 610);

  expect(countUtterances(phone, SPOKEN_WARNINGS.fullDisk)).toBe(2);
});

it('speaks an intermittent fault once a minute at most', async () => {
  const phone = await launchBackgroundRide();

  for (let count = 0; count < 5; count++) {
    await rideWithFault(phone, 'bluetoothOff', 5);
    await phone.advanceTime(5);
  }

  expect(countUtterances(phone, SPOKEN_WARNINGS.bluetoothOff)).toBe(1);
});

it('says nothing about Bluetooth without a paired sensor', async () => {
  const phone = await launchBackgroundRide([]);

  await rideWithFault(phone, 'bluetoothOff');

  expect(phone.device.speech.listTexts()).toEqual([]);
});

it('says nothing after Finish', async () => {
  const phone = await launchBackgroundRide();
  phone.runtime.recorder.finishRecording();

  await rideWithFault(phone, 'bluetoothOff');

  expect(phone.device.speech.listTexts()).toEqual([]);
});

it('warns at the next launch if revoking a permission ended the process', async () => {
  const phone = await launchBackgroundRide();
  phone.device.permissions.statuses.location = 'denied';

  await phone.restartApp();
  await phone.advanceTime(5);

  expect(phone.device.speech.listTexts()).toEqual([
    SPOKEN_WARNINGS.locationRevoked,
  ]);
});

it('gives no warning after an ordinary restart', async () => {
  const phone = await launchBackgroundRide();

  await phone.restartApp(10);
  await phone.advanceTime(5);

  expect(phone.device.soundPlayer.playedSounds).toEqual([]);
});

it('says that a long suspension has paused the recording', async () => {
  const phone = await launchBackgroundRide();

  phone.suspendApp(600);
  await phone.advanceTime(5);

  expect(phone.device.speech.listTexts()).toEqual([
    'Recording is paused. The phone stopped the app. Tap Resume to go on.',
  ]);
});

describe('without a speech engine', () => {
  async function announceTurn() {
    const phone = await launchBackgroundRide();
    await setFault(phone, 'missingSpeechEngine', true);
    phone.runtime.audio.enqueueCue({priority: 'turn', text: 'Turn left'});
    await phone.advanceTime(5);
    return phone;
  }

  it('names the fault in the notification', async () => {
    const {device} = await announceTurn();

    expect(device.foregroundService.notification.body).toContain(
      'Voice is not working',
    );
  });

  it('plays a sound for each later turn', async () => {
    const phone = await announceTurn();
    phone.device.soundPlayer.playedSounds.length = 0;

    phone.runtime.audio.enqueueCue({priority: 'turn', text: 'Turn right'});
    await phone.advanceTime(1);

    expect(phone.device.soundPlayer.playedSounds).toEqual(['warning']);
  });
});

it('sounds a radar alert within a second while the speech engine hangs', async () => {
  const phone = await launchBackgroundRide(['radar']);
  phone.device.speech.isUnresponsive = true;
  phone.runtime.audio.enqueueCue({priority: 'turn', text: 'Turn left'});

  phone.sensors.devices.radar.sendCar();
  await phone.advanceTime(1);

  expect(phone.device.soundPlayer.playedSounds).toEqual(['radarCar']);
});
