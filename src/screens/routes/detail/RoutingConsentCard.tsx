import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Heading} from '../../../components/Heading';
import {
  selectRoutingConsent,
  setRoutingConsent,
} from '../../../core/slices/routes.slice';
import {useAppDispatch, useAppSelector} from '../../../hooks/useStore';
import {SPACING} from '../../../theme/sizes';

/** Shown until the user has answered once. */
export function RoutingConsentCard(): ReactElement | null {
  const {t} = useTranslation('routes');
  const dispatch = useAppDispatch();
  const consent = useAppSelector(selectRoutingConsent);

  if (consent !== 'undecided') {
    return null;
  }
  return (
    <Card>
      <Heading
        title={t('consent.title')}
        variant="cardTitle"
        caption={t('consent.message')}
      />
      <View style={styles.buttons}>
        <Button
          label={t('consent.deny')}
          variant="muted"
          size="small"
          style={styles.button}
          onPress={() => dispatch(setRoutingConsent('denied'))}
        />
        <Button
          label={t('consent.grant')}
          variant="tinted"
          size="small"
          style={styles.button}
          onPress={() => dispatch(setRoutingConsent('granted'))}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  buttons: {flexDirection: 'row', gap: SPACING.s},
  button: {flex: 1},
});
