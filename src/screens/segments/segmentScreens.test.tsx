import {screen} from '@testing-library/react-native';
import {openActivity} from '../../../__tests__/support/openActivity';
import {
  fillField,
  mountApp,
  moveRider,
  openTab,
  pressButton,
  selectOption,
} from '../../../__tests__/support/renderApp';
import {
  cacheSegments,
  createSegment,
  createSegmentDraft,
  createTrackSamples,
  importTrack,
  ROAD,
  SPRINT,
} from '../../../__tests__/support/segmentFixtures';
import {setUpTestServer} from '../../../__tests__/support/setUpTestServer';
import {launchPhone} from '../../../dev/simulators/simulatedPhone';

const server = setUpTestServer();

async function launchSignedInPhone(tier = 'tier1') {
  const phone = await launchPhone({serverUrl: server.url});
  phone.rider.setTrack(ROAD);
  await phone.signIn({tier});
  return phone;
}

async function launchWithEffort() {
  const phone = await launchSignedInPhone();
  await phone.runtime.segments.createSegment(createSegmentDraft());
  await importTrack(phone, createTrackSamples(ROAD, 10, 5));
  return phone;
}

async function openSegments(phone) {
  await mountApp(phone);
  await openTab('Routes');
  await selectOption('Segments');
  await moveRider(phone, 0, 1);
}

describe('the list', () => {
  it('asks a signed-out user to sign in', async () => {
    await openSegments(await launchPhone());

    expect(await screen.findByText('Sign in for segments')).toBeVisible();
  });

  it('is locked for a free account', async () => {
    await openSegments(await launchSignedInPhone('free'));

    expect(await screen.findByText('Race your best times')).toBeVisible();
  });

  it('lets a former subscriber unpublish a segment on a new phone', async () => {
    const {account, client} = await server.createUser({tier: 'tier1'});
    await client
      .post('/segments')
      .send(createSegmentDraft(SPRINT, {visibility: 'public'}));
    const phone = await launchPhone({serverUrl: server.url});
    await phone.signIn({email: account.email, tier: 'free'});
    await openSegments(phone);

    await pressButton('Options for Sprint');
    await pressButton('Make private');

    expect(await screen.findByText('Private')).toBeVisible();
  });

  it('asks for the location permission', async () => {
    const phone = await launchSignedInPhone();
    phone.device.permissions.statuses.location = 'denied';
    await phone.runtime.permissions.refreshStatuses();

    await openSegments(phone);

    expect(
      await screen.findByRole('button', {name: 'Allow location'}),
    ).toBeVisible();
  });

  it('says that no segment is nearby', async () => {
    await openSegments(await launchSignedInPhone());

    expect(await screen.findByText('No segments nearby')).toBeVisible();
  });

  it('shows cached times offline', async () => {
    const phone = await launchWithEffort();
    phone.device.connectivity.setOnline(false);

    await openSegments(phone);

    expect(await screen.findByText('Best 1:40 · Recent 1:40')).toBeVisible();
  });

  it('lists a starred segment under Starred', async () => {
    await openSegments(await launchWithEffort());

    await pressButton('Star Sprint');
    await selectOption('Starred');

    expect(screen.getByText('Sprint')).toBeVisible();
  });
});

describe('creating a segment', () => {
  async function openCreateSegment(phone, samples) {
    await importTrack(phone, samples);
    await mountApp(phone);
    await openTab('History');
    await openActivity('Morning ride');
    await pressButton('Activity options');
    await pressButton('Create segment');
  }

  async function submitSegment(phone) {
    await openCreateSegment(phone, createTrackSamples(ROAD, 10, 5));
    await pressButton('Continue');
    await fillField('Name', 'Whole road');
    await pressButton('Save segment');
  }

  it('opens it with the effort of its activity', async () => {
    await submitSegment(await launchSignedInPhone());

    expect(await screen.findByLabelText('Best: 5:50')).toBeVisible();
  });

  describe('from a track that jumps by 111 m after 2 km', () => {
    beforeEach(async () => {
      const samples = createTrackSamples(ROAD, 10, 5).map(sample =>
        sample.distanceM > 2000 ? {...sample, lat: sample.lat + 0.001} : sample,
      );
      await openCreateSegment(await launchSignedInPhone(), samples);
    });

    it('says where the gap is', async () => {
      expect(await screen.findByText(/gap at 2.00 km/)).toBeVisible();
    });

    it('disables Continue', async () => {
      expect(
        await screen.findByRole('button', {name: 'Continue'}),
      ).toBeDisabled();
    });
  });

  it('keeps the name after a failed save', async () => {
    const phone = await launchSignedInPhone();
    phone.device.connectivity.setOnline(false);

    await submitSegment(phone);
    await screen.findByText(/connection/);

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Whole road');
  });
});

it('switches the gap to the most recent effort with a tap', async () => {
  const phone = await launchPhone({tier: 'tier1'});
  await cacheSegments(phone, [createSegment(SPRINT, {pbS: 80, recentS: 160})]);
  phone.rider.setTrack(ROAD);
  phone.runtime.recorder.startRecording('ride');
  await phone.moveRider(10, 100);
  await mountApp(phone);

  await pressButton(/Behind best/);

  expect(
    await screen.findByRole('button', {name: /Ahead of recent/}),
  ).toHaveTextContent(/-0:30/);
});
