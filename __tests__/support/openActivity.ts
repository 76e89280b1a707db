import {screen} from '@testing-library/react-native';
import {launchPhone} from '../../dev/simulators/simulatedPhone';
import {mountApp, openTab, pressButton, reportLayouts} from './renderApp';

/** Stores each `ActivityData` and opens History. */
export async function openHistory(activities, phoneOptions?) {
  const phone = await launchPhone(phoneOptions);
  for (const data of activities) {
    await phone.runtime.activities.importActivity(data);
  }
  await mountApp(phone);
  await openTab('History');
  return phone;
}

/** Opens an activity's detail from History. */
export async function openActivity(name: string) {
  await pressButton(new RegExp(name));
  await screen.findByRole('radio', {name: 'Charts'});
  await reportLayouts();
}
