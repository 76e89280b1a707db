import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {MIN_SEGMENT_DISTANCE_M} from '../../../../contract/segments';
import type {MenuItem} from '../../../components/MenuSheet';
import type {Activity} from '../../../domain/activity/activity';
import {useEntitlement} from '../../../hooks/useEntitlement';
import {useSignIn} from '../../../hooks/useSignIn';

/** Returns the item for an activity's menu, if a segment can be cut from its track. */
export function useCreateSegmentItem({
  id,
  sport,
  outline,
  distanceM,
}: Activity): MenuItem | undefined {
  const {t} = useTranslation('segments');
  const navigation = useNavigation();
  const {runIfEntitled} = useEntitlement('liveSegments');
  const {runIfSignedIn} = useSignIn();

  if (
    sport === 'indoorRide' ||
    outline === '' ||
    distanceM < MIN_SEGMENT_DISTANCE_M
  ) {
    return undefined;
  }
  const openEditor = (): void =>
    navigation.navigate('CreateSegment', {activityId: id, sport});
  return {
    icon: 'flag-checkered',
    label: t('create.title'),
    onPress: () => runIfEntitled(() => runIfSignedIn(openEditor)),
  };
}
