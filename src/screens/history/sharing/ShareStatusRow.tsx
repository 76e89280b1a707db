import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {IconBadge} from '../../../components/IconBadge';
import {ListRow} from '../../../components/ListRow';
import {useUploadState} from '../../../hooks/useUploadState';
import type {Share} from '../../../storage/uploadRepository';

const BADGES = {
  queued: {icon: 'clock-outline', color: 'primary'},
  sent: {icon: 'check', color: 'success'},
  failed: {icon: 'alert-circle-outline', color: 'danger'},
} as const;

interface Props {
  share: Share;
  trailing?: ReactNode;
}

export function ShareStatusRow({share, trailing}: Props): ReactElement {
  const {t} = useTranslation('sharing');
  const uploadState = useUploadState();
  const {status, serviceName, errorCode} = share;
  const subtitles = {
    queued: t(`uploadStates.${uploadState}`),
    sent: t('share.sentHint'),
    failed: t(
      errorCode === 'notConnected' ? 'share.notConnected' : 'share.rejected',
    ),
  };
  return (
    <ListRow
      title={t(`share.statuses.${status}`, {name: serviceName})}
      subtitle={subtitles[status]}
      leading={<IconBadge {...BADGES[status]} />}
      trailing={trailing}
    />
  );
}
