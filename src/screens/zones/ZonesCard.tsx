import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Figure} from '../../components/Figure';
import {Text} from '../../components/Text';
import {ZoneBadge} from '../../components/ZoneBadge';
import {selectProfile} from '../../core/slices/profile.slice';
import type {ZoneKind} from '../../domain/zones';
import {useAppSelector} from '../../hooks/useStore';
import {getUnitLabel} from '../../i18n/formatQuantity';
import {formatZoneRange, getZoneName} from '../../i18n/zoneText';
import {SPACING} from '../../theme/sizes';
import {ZONE_KINDS} from './zoneKinds';

interface Props {
  kind: ZoneKind;
  onEdit(): void;
  onSetThreshold(): void;
}

export function ZonesCard({kind, onEdit, onSetThreshold}: Props): ReactElement {
  const {t} = useTranslation(['settings', 'common']);
  const profile = useAppSelector(selectProfile);
  const {field, quantity, getLowerBounds} = ZONE_KINDS[kind];
  const lowerBounds = getLowerBounds(profile);

  if (lowerBounds === undefined) {
    return (
      <Card title={t(`zones.${kind}.title`)}>
        <Text color="textSecondary">{t(`zones.${kind}.missing`)}</Text>
        <Button
          label={t(`zones.${kind}.setThreshold`)}
          variant="tinted"
          onPress={onSetThreshold}
        />
      </Card>
    );
  }
  return (
    <Card
      title={t(`zones.${kind}.title`)}
      accessory={
        <Button
          label={t('common:edit')}
          accessibilityLabel={t(`zones.${kind}.edit`)}
          size="small"
          variant="tinted"
          onPress={onEdit}
        />
      }>
      {lowerBounds.map((lowerBound, index) => (
        <View key={lowerBound} accessible style={styles.row}>
          <ZoneBadge zoneIndex={index} />
          <Text variant="control" style={styles.name}>
            {getZoneName(kind, index)}
          </Text>
          <Figure
            text={formatZoneRange(lowerBounds, index)}
            unit={getUnitLabel(quantity, profile.units)}
            size={19}
          />
        </View>
      ))}
      <Text variant="caption" color="textSecondary">
        {profile[field] ? t('zones.edited') : t(`zones.${kind}.derived`)}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {alignItems: 'center', flexDirection: 'row', gap: SPACING.m},
  name: {flex: 1},
});
