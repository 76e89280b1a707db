import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Heading} from '../../../components/Heading';
import {selectServices} from '../../../core/slices/services.slice';
import {useAppSelector} from '../../../hooks/useStore';
import {SPACING} from '../../../theme/sizes';

/** Shown until every service is connected. */
export function ConnectAccountCard(): ReactElement | null {
  const {t} = useTranslation('segments');
  const navigation = useNavigation();
  const services = useAppSelector(selectServices);

  if (services.length > 0 && services.every(({isConnected}) => isConnected)) {
    return null;
  }
  return (
    <Card style={styles.card}>
      <Heading
        title={t('connect.title')}
        variant="cardTitle"
        message={t('connect.message')}
      />
      <Button
        icon="link-variant"
        label={t('connect.action')}
        variant="tinted"
        onPress={() => navigation.navigate('ConnectedServices')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {marginTop: SPACING.m},
});
