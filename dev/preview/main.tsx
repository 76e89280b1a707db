import {createRoot} from 'react-dom/client';
import Toast from 'react-native-toast-message';
import {App} from '../../src/App';
import {SimulatorPanel} from './SimulatorPanel';
import {CONTROL_GROUPS} from './controls';
import {createBrowserDevice} from './createBrowserDevice';
import {setFontScale} from './fontScale';
import {PreviewSimulation} from './previewSimulation';

async function runControl(
  simulation: PreviewSimulation,
  label: string,
): Promise<void> {
  const group = CONTROL_GROUPS.find(({actions}) => label in actions);
  if (group === undefined) {
    throw new RangeError(
      `label must name a simulator control, received ${label}`,
    );
  }
  await group.actions[label](simulation);
}

async function startPreview(): Promise<void> {
  const simulation = new PreviewSimulation(await createBrowserDevice());

  // Browser tests open the app without the panel and use its controls through these.
  Object.assign(window, {
    simulation,
    hideToast: Toast.hide,
    setFontScale,
    runControl: (label: string) => runControl(simulation, label),
  });
  for (const label of new URLSearchParams(window.location.search).getAll(
    'control',
  )) {
    await runControl(simulation, label);
  }

  const appElement = document.getElementById('root');
  const panelElement = window.parent.document.getElementById('simulator');
  if (appElement) {
    createRoot(appElement).render(<App loadRuntime={simulation.loadRuntime} />);
  }
  if (panelElement) {
    createRoot(panelElement).render(<SimulatorPanel simulation={simulation} />);
  }
}

startPreview();
