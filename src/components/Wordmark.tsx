import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {scaleSize, SPACING} from '../theme/sizes';
import {Logo} from './Logo';
import {Text} from './Text';

export function Wordmark(): ReactElement {
  const {t} = useTranslation();
  return (
    <View style={styles.row}>
      <Logo size={scaleSize(30)} />
      <Text variant="heading" color="onGradient" allowFontScaling={false}>
        {t('appName')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {alignItems: 'center', flexDirection: 'row', gap: SPACING.s},
});
