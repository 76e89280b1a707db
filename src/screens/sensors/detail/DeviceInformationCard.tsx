import moment from 'moment';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../../components/Card';
import {Text} from '../../../components/Text';
import type {ConnectionStatus, Sensor} from '../../../domain/sensors/sensor';
import {SPACING} from '../../../theme/sizes';

interface Props {
  sensor: Sensor;
  connection: ConnectionStatus;
}

export function DeviceInformationCard({
  sensor,
  connection,
}: Props): ReactElement {
  const {t} = useTranslation(['sensors', 'common']);
  const lastSeen =
    connection === 'connected'
      ? t('information.now')
      : moment(sensor.lastSeen).format(t('common:dateFormats.dayAndTime'));
  const entries = [
    {label: t('information.manufacturer'), text: sensor.manufacturer},
    {label: t('information.model'), text: sensor.model},
    {label: t('information.firmware'), text: sensor.firmware},
    {label: t('information.lastSeen'), text: lastSeen},
  ].filter(({text}) => text);
  return (
    <Card title={t('information.title')}>
      {entries.map(({label, text}) => (
        <View key={label} accessible style={styles.row}>
          <Text color="textSecondary">{label}</Text>
          <Text variant="control" align="right" style={styles.value}>
            {text}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: SPACING.l},
  value: {flex: 1},
});
