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
      const {store, offlineMaps} = await window.simulation.loadRuntime();
      // Routes and offline areas were already loaded at start-up.
      store.dispatch({type: 'localApi/resetApiState'});
      store.dispatch({
        type: 'offlineAreas/setAreaLoadStatus',
        payload: 'loading',
      });
      offlineMaps.restoreAreas();
    });
    await app.openTab('Routes');
    await captureScreen(app, `routes/list-${state}`, ['small']);
    await app.openTab('Settings');
    await app.pressButton('Offline maps');
    await captureScreen(app, `maps/list-${state}`);
  });
}
