import {selectDataScreens} from '../../src/core/slices/dataScreens.slice';
import {
  fillField,
  openTab,
  pressButton,
  renderApp,
  selectOption,
} from './renderApp';

export async function renderDataScreens(options?) {
  const phone = await renderApp(options);
  await openTab('Settings');
  await pressButton(/Data screens/);
  return phone;
}

/** Chooses a metric in the open sheet. */
export async function selectMetric(label: string) {
  await fillField('Search metrics', label);
  await selectOption(label);
}

export function listStoredScreens({runtime}) {
  return selectDataScreens(runtime.store.getState());
}
