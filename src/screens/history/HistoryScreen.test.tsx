import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import range from 'lodash/range';
import {SectionList} from 'react-native';
import {createActivityData} from '../../../__tests__/support/activityFixtures';
import {openHistory} from '../../../__tests__/support/openActivity';
import {
  fillField,
  pressButton,
  selectDropdownItem,
  selectOption,
} from '../../../__tests__/support/renderApp';

/** Returns a ride of 1 km. The phone's date is Saturday, 12 September 2026. */
function createKilometer(name, date, values = {}) {
  return createActivityData([{durationS: 100, speedMs: 10, powerW: 300}], {
    id: name,
    name,
    startedAt: `${date}T08:00:00.000Z`,
    ...values,
  });
}

const ACTIVITIES = [
  createKilometer('Commute', '2026-09-10'),
  createKilometer('Park run', '2026-09-07', {sport: 'run'}),
  createKilometer('Sunday loop', '2026-09-06'),
  createKilometer('Holiday', '2026-08-20'),
];

it.each([
  ['Week', 'Distance: 2 km'],
  ['Month', 'Distance: 3 km'],
  ['Year', 'Distance: 4 km'],
])('totals the current %s', async (period, expectedLabel) => {
  await openHistory(ACTIVITIES);

  await selectOption(period);

  expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
});

describe('with more activities than one page', () => {
  beforeEach(() =>
    openHistory(
      range(35).map(index => createKilometer(`Ride ${index}`, '2026-09-01')),
    ),
  );

  it('totals the whole month', async () => {
    expect(await screen.findByText('35 activities · 35 km')).toBeOnTheScreen();
  });

  it('loads the rest at the end of the list', async () => {
    const heading = await screen.findByText('September 2026');

    await act(async () => fireEvent(heading, 'endReached'));

    // Without a layout, the list renders only its first rows.
    await waitFor(() =>
      expect(
        screen.UNSAFE_getByType(SectionList).props.sections[0].data,
      ).toHaveLength(35),
    );
  });
});

it('lists an indoor ride without a speed source by its time', async () => {
  await openHistory([
    createActivityData([{durationS: 90, hr: 130}], {sport: 'indoorRide'}),
  ]);

  expect(
    await screen.findByRole('button', {name: /Morning ride/}),
  ).toHaveTextContent(/1:30$/);
});

it('filters by sport', async () => {
  await openHistory(ACTIVITIES);

  await selectDropdownItem('Filter by sport', 'Run');

  expect(await screen.findByText('1 activity · 1 km')).toBeOnTheScreen();
});

it('says when a search has no match', async () => {
  await openHistory(ACTIVITIES);
  await pressButton('Search activities');

  await fillField('Name or notes', 'gravel');

  expect(await screen.findByText('No matching activities')).toBeOnTheScreen();
});

it('offers the upgrade for Trends below Pro', async () => {
  await openHistory(ACTIVITIES, {tier: 'tier1'});

  await pressButton('Trends');

  expect(
    await screen.findByRole('button', {name: 'Continue with Pro'}),
  ).toBeOnTheScreen();
});

it('shows the power curve to a Pro subscriber', async () => {
  await openHistory([ACTIVITIES[0]], {tier: 'tier2'});

  await pressButton('Trends');

  expect(
    await screen.findByRole('button', {name: /Best of 2026/}),
  ).toHaveTextContent(/300 W/);
});
