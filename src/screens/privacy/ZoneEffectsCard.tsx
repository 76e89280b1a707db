import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {RowGroup} from '../../components/RowGroup';

const EFFECTS = [
  {name: 'liveLinks', icon: 'access-point'},
  {name: 'sharedFiles', icon: 'share-variant'},
  {name: 'segments', icon: 'flag-checkered'},
] as const;

export function ZoneEffectsCard(): ReactElement {
  const {t} = useTranslation('privacy');
  return (
    <Card title={t('effects.title')}>
      <RowGroup>
        {EFFECTS.map(({name, icon}) => (
          <ListRow
            key={name}
            title={t(`effects.${name}.title`)}
            subtitle={t(`effects.${name}.message`)}
            leading={<Icon name={icon} color="primary" />}
          />
        ))}
      </RowGroup>
    </Card>
  );
}
