import {
  act,
  configure,
  fireEvent,
  renderAsync,
  screen,
} from '@testing-library/react-native';
import {AppState, View} from 'react-native';
import {
  launchPhone,
  type PhoneOptions,
  type SimulatedPhone,
} from '../../dev/simulators/simulatedPhone';
import {App} from '../../src/App';
import {localApi} from '../../src/core/queries/localApi';
import {backendApi} from '../../src/services/backendApi';

const LAYOUT = {x: 0, y: 0, width: 378, height: 600};

configure({asyncUtilTimeout: 15_000});
AppState.currentState = 'active';
// A dropdown opens only after this has called back.
View.prototype.measureInWindow = callback => callback(0, 0, 148, 44);

let renderedPhones: SimulatedPhone[] = [];

// Cached queries hold real timers, which would keep Jest from exiting.
afterEach(() => {
  for (const {runtime} of renderedPhones) {
    runtime.store.dispatch(localApi.util.resetApiState());
    runtime.store.dispatch(backendApi.util.resetApiState());
  }
  renderedPhones = [];
});

/** Jest lays nothing out, so this gives a size to each view that waits for one. */
export async function reportLayouts() {
  const measuredViews = new Set();
  const findUnmeasuredViews = () =>
    screen.root.findAll(
      node =>
        node.type === 'View' && node.props.onLayout && !measuredViews.has(node),
    );
  for (
    let views = findUnmeasuredViews();
    views.length > 0;
    views = findUnmeasuredViews()
  ) {
    await act(async () => {
      for (const view of views) {
        measuredViews.add(view);
        view.props.onLayout({nativeEvent: {layout: LAYOUT}, persist() {}});
      }
    });
  }
}

/** Mounts the app on a phone that is already running. */
export async function mountApp(phone: SimulatedPhone) {
  renderedPhones.push(phone);
  await renderAsync(<App loadRuntime={async () => phone.runtime} />);
  await reportLayouts();
}

export async function renderApp(options?: PhoneOptions) {
  const phone = await launchPhone(options);
  await mountApp(phone);
  return phone;
}

async function triggerEvent(element, eventName: string, ...values) {
  await act(async () => fireEvent(element, eventName, ...values));
  await reportLayouts();
}

export async function pressButton(name: string | RegExp) {
  await triggerEvent(await screen.findByRole('button', {name}), 'press');
}

export async function holdButton(name: string | RegExp) {
  await triggerEvent(await screen.findByRole('button', {name}), 'longPress');
}

export async function selectOption(name: string | RegExp) {
  await triggerEvent(await screen.findByRole('radio', {name}), 'press');
}

export async function toggleSwitch(name: string) {
  await triggerEvent(await screen.findByRole('switch', {name}), 'press');
}

export async function openTab(name: string) {
  await triggerEvent(await screen.findByRole('tab', {name}), 'press');
}

export async function selectDropdownItem(
  dropdownLabel: string,
  itemLabel: string,
) {
  await triggerEvent(await screen.findByLabelText(dropdownLabel), 'press');
  await triggerEvent(await screen.findByTestId(itemLabel), 'press');
}

export async function fillField(label: string, text: string) {
  await triggerEvent(await screen.findByLabelText(label), 'changeText', text);
}

export function moveRider(
  phone: SimulatedPhone,
  speedMs: number,
  durationS: number,
) {
  return act(() => phone.moveRider(speedMs, durationS));
}
