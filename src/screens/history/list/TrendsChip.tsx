import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import {Chip} from '../../../components/Chip';
import {useEntitlement} from '../../../hooks/useEntitlement';

/** In a narrower window, the chip fits beside the period control only without its icon. */
const MIN_WIDTH_FOR_ICON = 350;

export function TrendsChip(): ReactElement {
  const {t} = useTranslation('history');
  const navigation = useNavigation();
  const {isEntitled, runIfEntitled} = useEntitlement('fitnessTrends');
  const {width} = useWindowDimensions();
  const icon = isEntitled ? 'chart-line' : 'lock-outline';

  function openTrends(): void {
    navigation.navigate('Tabs', {
      screen: 'HistoryTab',
      params: {screen: 'Trends'},
    });
  }

  return (
    <Chip
      icon={width >= MIN_WIDTH_FOR_ICON ? icon : undefined}
      label={t('trends.title')}
      variant="action"
      onPress={() => runIfEntitled(openTrends)}
    />
  );
}
