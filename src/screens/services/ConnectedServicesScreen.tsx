import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {ErrorState} from '../../components/ErrorState';
import {IconBadge} from '../../components/IconBadge';
import {ListRow} from '../../components/ListRow';
import {ListSkeleton} from '../../components/ListSkeleton';
import {RowGroup} from '../../components/RowGroup';
import {Screen} from '../../components/Screen';
import {useServices} from '../../hooks/useServices';
import type {RootScreenProps} from '../../navigation/types';
import {ServiceRow} from './ServiceRow';

const SHARING_RULES = [
  {key: 'manual', icon: 'gesture-tap'},
  {key: 'privacy', icon: 'shield-home-outline'},
  {key: 'copies', icon: 'content-copy'},
] as const;

export function ConnectedServicesScreen({
  navigation,
}: RootScreenProps<'ConnectedServices'>): ReactElement {
  const {t} = useTranslation('sharing');
  return (
    <Screen title={t('services.title')} onBack={navigation.goBack}>
      <ServiceCards />
    </Screen>
  );
}

function ServiceCards(): ReactElement {
  const {t} = useTranslation('sharing');
  const {services, isFetching, isError, refetch} = useServices();

  if (services.length === 0 && isFetching) {
    return (
      <Card>
        <ListSkeleton rowCount={2} />
      </Card>
    );
  }
  if (services.length === 0 && isError) {
    return (
      <ErrorState
        title={t('services.loadFailed')}
        message={t('checkConnection')}
        onRetry={refetch}
      />
    );
  }
  if (services.length === 0) {
    return (
      <EmptyState
        icon="link-variant-off"
        title={t('services.empty.title')}
        message={t('services.empty.message')}
      />
    );
  }
  return (
    <>
      <Card>
        <RowGroup>
          {services.map(service => (
            <ServiceRow key={service.id} service={service} />
          ))}
        </RowGroup>
      </Card>
      <Card title={t('services.rules.title')}>
        <RowGroup>
          {SHARING_RULES.map(({key, icon}) => (
            <ListRow
              key={key}
              title={t(`services.rules.${key}.title`)}
              subtitle={t(`services.rules.${key}.message`)}
              leading={<IconBadge icon={icon} />}
            />
          ))}
        </RowGroup>
      </Card>
    </>
  );
}
