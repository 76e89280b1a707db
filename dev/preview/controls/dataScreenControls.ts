import {updateProfile} from '../../../src/core/slices/profile.slice';
import {
  FULL_SCREEN_TILES,
  GRAPHIC_SCREEN_TILES,
  setFirstScreenTiles,
} from '../../simulators/demoDataScreens';
import type {ControlGroup} from '../previewSimulation';

export const DATA_SCREEN_CONTROLS: ControlGroup = {
  title: 'Data screens',
  actions: {
    'Show 24 tiles': async ({loadRuntime}) =>
      setFirstScreenTiles((await loadRuntime()).store, FULL_SCREEN_TILES),
    'Show graphical tiles': async ({loadRuntime}) =>
      setFirstScreenTiles((await loadRuntime()).store, GRAPHIC_SCREEN_TILES),
    'Set up zones': async ({loadRuntime}) =>
      (await loadRuntime()).store.dispatch(
        updateProfile({ftpW: 250, maxHr: 190}),
      ),
  },
};
