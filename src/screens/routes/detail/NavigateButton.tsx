import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {selectActiveRecording} from '../../../core/slices/recording.slice';
import {setSelectedRoute} from '../../../core/slices/routes.slice';
import type {Route} from '../../../domain/routes/route';
import {useAppDispatch, useAppSelector} from '../../../hooks/useStore';
import {useRouteChoice} from '../../guidance/useRouteChoice';
import {LocationRequiredSheet} from '../../recording/LocationRequiredSheet';
import {useStartRecording} from '../../recording/useStartRecording';
import {useRouteSport} from './useRouteSport';

export function NavigateButton({route}: {route: Route}): ReactElement {
  const {t} = useTranslation('routes');
  const dispatch = useAppDispatch();
  const routeSport = useRouteSport(route);
  const sport = useAppSelector(selectActiveRecording)?.sport ?? routeSport;
  const {chooseRoute} = useRouteChoice(sport);
  const {startRecording, locationSheetProps} = useStartRecording();

  function followRoute(): void {
    dispatch(setSelectedRoute(route.id));
    startRecording(sport);
  }

  return (
    <>
      <Button
        icon="navigation-variant"
        label={t('detail.navigate')}
        onPress={() => chooseRoute(followRoute)}
      />
      <LocationRequiredSheet {...locationSheetProps} />
    </>
  );
}
