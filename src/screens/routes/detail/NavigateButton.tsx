import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {setSelectedRoute} from '../../../core/slices/routes.slice';
import type {Route} from '../../../domain/routes/route';
import {useAppDispatch} from '../../../hooks/useStore';
import {LocationRequiredSheet} from '../../recording/LocationRequiredSheet';
import {useStartRecording} from '../../recording/useStartRecording';
import {useRouteSport} from './useRouteSport';

export function NavigateButton({route}: {route: Route}): ReactElement {
  const {t} = useTranslation('routes');
  const dispatch = useAppDispatch();
  const sport = useRouteSport(route);
  const {startRecording, locationSheetProps} = useStartRecording();

  function handlePress(): void {
    dispatch(setSelectedRoute(route.id));
    startRecording(sport);
  }

  return (
    <>
      <Button
        icon="navigation-variant"
        label={t('detail.navigate')}
        onPress={handlePress}
      />
      <LocationRequiredSheet {...locationSheetProps} />
    </>
  );
}
