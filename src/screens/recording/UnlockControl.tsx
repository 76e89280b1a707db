import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text} from '../../components/Text';
import {SPACING} from '../../theme/sizes';
import {HoldButton} from './HoldButton';

interface Props {
  onUnlock(): void;
}

export function UnlockControl({onUnlock}: Props): ReactElement {
  const {t} = useTranslation('recording');
  return (
    <View style={styles.row}>
      <HoldButton
        icon="lock"
        iconColor="primary"
        label={t('unlock')}
        hint={t('holdToUnlock')}
        onHold={onUnlock}
      />
      <View style={styles.texts}>
        <Text variant="cardTitle">{t('locked')}</Text>
        <Text variant="caption" color="textSecondary">
          {t('holdToUnlock')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.m,
    justifyContent: 'center',
  },
  texts: {flexShrink: 1},
});
