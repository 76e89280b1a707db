import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {NameSheet} from '../../../components/NameSheet';
import {ProgressSheet} from '../../../components/ProgressSheet';
import {showToast} from '../../../components/Toast';
import {runTask} from '../../../device/runTask';
import type {Activity} from '../../../domain/activity/activity';
import {convertActivityToRoute} from '../../../domain/activity/convertActivityToRoute';
import {MAX_ROUTE_NAME_LENGTH} from '../../../domain/routes/route';
import {useActivityChange} from '../../../hooks/useActivityChange';
import {useRuntime} from '../../../hooks/useRuntime';

interface Props {
  activity: Activity;
  isOpen: boolean;
  onClose(): void;
}

export function SaveRouteSheet({activity, ...sheetProps}: Props): ReactElement {
  const {t} = useTranslation('history');
  const {device, repositories, routes} = useRuntime();
  const {runChange, progressProps} = useActivityChange();

  function handleSave(name: string): void {
    runChange(async options => {
      const samples = await repositories.activities.listSamples(activity.id);
      const task = convertActivityToRoute(samples, activity.sport, name);
      const draft = await runTask(task, device.clock, options);
      await routes.addRoute(draft, {signal: options.signal});
      showToast('success', t('saveRoute.success'));
    });
  }

  return (
    <>
      <NameSheet
        {...sheetProps}
        title={t('saveRoute.title')}
        initialName={activity.name}
        maxLength={MAX_ROUTE_NAME_LENGTH}
        onSave={handleSave}
      />
      <ProgressSheet {...progressProps} title={t('saveRoute.progress')} />
    </>
  );
}
