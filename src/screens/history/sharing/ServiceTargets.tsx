import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {FitnessService} from '../../../../contract/services';
import {IconBadge} from '../../../components/IconBadge';
import {ListRow} from '../../../components/ListRow';
import {RowGroup} from '../../../components/RowGroup';
import {Text} from '../../../components/Text';
import {useServices} from '../../../hooks/useServices';
import {ShareStatusRow} from './ShareStatusRow';
import {useShareActivity} from './useShareActivity';
import {useShares} from './useShares';

interface Props {
  activityId: string;
  onClose(): void;
}

/** The fitness services in the Share sheet. */
export function ServiceTargets({
  activityId,
  onClose,
}: Props): ReactElement | null {
  const {t} = useTranslation('sharing');
  const navigation = useNavigation();
  const {services} = useServices();
  const shares = useShares(activityId);
  const shareActivity = useShareActivity(activityId);

  function handleSelect({id, name, isConnected}: FitnessService): void {
    onClose();
    if (isConnected) {
      shareActivity({serviceId: id, serviceName: name});
    } else {
      navigation.navigate('ConnectedServices');
    }
  }

  function renderService(service: FitnessService): ReactElement {
    const {id, name, isConnected} = service;
    const share = shares.find(({serviceId}) => serviceId === id);
    const action = isConnected ? 'send' : 'connect';
    return share && share.status !== 'failed' ? (
      <ShareStatusRow key={id} share={share} />
    ) : (
      <ListRow
        key={id}
        title={t(`share.${action}.title`, {name})}
        subtitle={t(`share.${action}.message`)}
        leading={
          <IconBadge
            icon={isConnected ? 'cloud-upload-outline' : 'link-variant'}
          />
        }
        onPress={() => handleSelect(service)}
      />
    );
  }

  if (services.length === 0) {
    return null;
  }
  return (
    <>
      <RowGroup>{services.map(renderService)}</RowGroup>
      <Text role="heading" variant="captionStrong" color="textSecondary">
        {t('share.otherApps')}
      </Text>
    </>
  );
}
