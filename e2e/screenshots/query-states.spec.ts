import {captureScreen} from '../support/captureScreen';
import {test} from '../support/fixtures';
import {stallStorageReads} from '../support/stallStorageReads';

for (const [state, injectFault] of [
  ['loading', stallStorageReads],
  ['error', app => app.runControl('Fail storage reads')],
]) {
  test(`${state} states`, async ({app}) => {
    await app.openHome('Plus');
    await injectFault(app);
    await app.openTab('Training');
    await app.selectOption('My workouts');
    await captureScreen(app, `training/own-${state}`);
    await app.selectOption('Plan');
    await captureScreen(app, `training/calendar-${state}`);
    await app.page.evaluate(async () => {
      const {store} = await window.simulation.loadRuntime();
      store.dispatch({type: 'localApi/resetApiState'});
    });
    await app.openTab('Routes');
    await captureScreen(app, `routes/list-${state}`, ['small']);
  });
}
