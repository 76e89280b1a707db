import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {RowGroup} from '../../../components/RowGroup';
import {useServices} from '../../../hooks/useServices';
import type {Share} from '../../../storage/uploadRepository';
import {ShareStatusRow} from './ShareStatusRow';
import {useShareActivity} from './useShareActivity';
import {useShares} from './useShares';

interface Props {
  activityId: string;
}

export function SharesCard({activityId}: Props): ReactElement | null {
  const shares = useShares(activityId);
  if (shares.length === 0) {
    return null;
  }
  return (
    <Card>
      <RowGroup>
        {shares.map(share => (
          <ShareStatusRow
            key={share.serviceId}
            share={share}
            trailing={
              share.status === 'failed' && (
                <RetryButton activityId={activityId} share={share} />
              )
            }
          />
        ))}
      </RowGroup>
    </Card>
  );
}

function RetryButton({
  activityId,
  share,
}: Props & {share: Share}): ReactElement {
  const {t} = useTranslation(['sharing', 'common']);
  const navigation = useNavigation();
  const shareActivity = useShareActivity(activityId);
  const service = useServices().services.find(({id}) => id === share.serviceId);
  const action = service?.isConnected
    ? {label: t('common:retry'), onPress: () => shareActivity(share)}
    : {
        label: t('services.connect'),
        onPress: () => navigation.navigate('ConnectedServices'),
      };
  return <Button {...action} size="small" variant="tinted" />;
}
