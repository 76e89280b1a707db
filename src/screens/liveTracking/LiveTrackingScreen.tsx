import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {IconBadge} from '../../components/IconBadge';
import {RowGroup} from '../../components/RowGroup';
import {Screen} from '../../components/Screen';
import {ToggleRow} from '../../components/ToggleRow';
import {selectCurrentShare} from '../../core/selectors/liveTracking';
import {useAppSelector} from '../../hooks/useStore';
import type {RootScreenProps} from '../../navigation/types';
import {PrivacyZonesRow} from '../privacy/PrivacyZonesRow';
import {BacklogBanners} from './BacklogBanners';
import {EarlierLinksCard} from './EarlierLinksCard';
import {FieldsCard} from './FieldsCard';
import {LinkCard} from './LinkCard';
import {useLiveTracking} from './useLiveTracking';

export function LiveTrackingScreen({
  navigation,
}: RootScreenProps<'LiveTracking'>): ReactElement {
  const {t} = useTranslation('liveTracking');
  const share = useAppSelector(selectCurrentShare);
  const {isOn, isStarting, statusText, startLabel, setSharing} =
    useLiveTracking();
  return (
    <Screen title={t('title')} onBack={navigation.goBack}>
      <BacklogBanners />
      {share ? (
        <Card>
          <RowGroup>
            <ToggleRow
              title={t('toggle')}
              subtitle={statusText}
              leading={<IconBadge icon="access-point" />}
              isOn={isOn}
              onChange={setSharing}
            />
          </RowGroup>
        </Card>
      ) : (
        <EmptyState
          icon="access-point"
          title={t('intro.title')}
          message={t('intro.message')}>
          <Button
            label={startLabel}
            isLoading={isStarting}
            onPress={() => setSharing(true)}
          />
        </EmptyState>
      )}
      {share && <LinkCard share={share} />}
      <EarlierLinksCard />
      <Card>
        <RowGroup>
          <PrivacyZonesRow />
        </RowGroup>
      </Card>
      <FieldsCard />
    </Screen>
  );
}
