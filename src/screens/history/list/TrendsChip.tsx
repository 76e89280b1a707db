import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Chip} from '../../../components/Chip';
import {useEntitlement} from '../../../hooks/useEntitlement';

export function TrendsChip(): ReactElement {
  const {t} = useTranslation('history');
  const navigation = useNavigation();
  const {isEntitled, runIfEntitled} = useEntitlement('fitnessTrends');

  function openTrends(): void {
    navigation.navigate('Tabs', {
      screen: 'HistoryTab',
      params: {screen: 'Trends'},
    });
  }

  return (
    <Chip
      icon={isEntitled ? 'chart-line' : 'lock-outline'}
      label={t('trends.title')}
      variant="action"
      onPress={() => runIfEntitled(openTrends)}
    />
  );
}
