import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {IconBadge} from '../../components/IconBadge';
import {ListRow} from '../../components/ListRow';
import {RowGroup} from '../../components/RowGroup';
import {selectTier} from '../../core/slices/subscription.slice';
import {openUpgradeSheet} from '../../core/slices/upgrade.slice';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';

export function AccountCard(): ReactElement {
  const {t} = useTranslation(['upgrade', 'common']);
  const dispatch = useAppDispatch();
  const tier = useAppSelector(selectTier);
  return (
    <Card>
      <RowGroup>
        <ListRow
          title={t('subscription')}
          subtitle={t(`common:tiers.${tier}`)}
          leading={<IconBadge icon="account" />}
          onPress={() => dispatch(openUpgradeSheet())}
        />
      </RowGroup>
    </Card>
  );
}
