import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Icon} from '../../components/Icon';
import {Text} from '../../components/Text';
import {MISSING_VALUE_TEXT} from '../../i18n/formatQuantity';
import {SPACING} from '../../theme/sizes';

export function WeatherLine(): ReactElement {
  const {t} = useTranslation('home');
  return (
    <View accessible aria-label={t('noWeather')} style={styles.line}>
      <Icon name="weather-partly-cloudy" size={20} color="onGradient" />
      <Text variant="control" color="onGradient">
        {MISSING_VALUE_TEXT}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {alignItems: 'center', flexDirection: 'row', gap: SPACING.s},
});
