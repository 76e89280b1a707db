import {type ReactElement, useSyncExternalStore} from 'react';
import {CONTROL_GROUPS} from './controls';
import type {PreviewSimulation} from './previewSimulation';

interface Props {
  simulation: PreviewSimulation;
}

export function SimulatorPanel({simulation}: Props): ReactElement {
  const utterance = useSyncExternalStore(
    listener => simulation.ticks.subscribe(listener),
    () => simulation.device.speech.utterances.at(-1),
  );
  return (
    <>
      <h2>Last spoken</h2>
      <output>{utterance?.text ?? 'Nothing yet'}</output>
      {CONTROL_GROUPS.map(({title, actions}) => (
        <section key={title}>
          <h2>{title}</h2>
          {Object.entries(actions).map(([label, runAction]) => (
            <button
              key={label}
              type="button"
              onClick={() => runAction(simulation)}>
              {label}
            </button>
          ))}
        </section>
      ))}
    </>
  );
}
