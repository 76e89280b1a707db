import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconBadge} from '../../components/IconBadge';
import {ListRow} from '../../components/ListRow';
import {useSubscriptionText} from './useSubscriptionText';

interface Props {
  onPress(): void;
}

export function SubscriptionRow({onPress}: Props): ReactElement {
  const {t} = useTranslation('upgrade');
  const {summary} = useSubscriptionText();
  return (
    <ListRow
      title={t('subscription')}
      subtitle={summary}
      leading={<IconBadge icon="star-four-points" />}
      onPress={onPress}
    />
  );
}
