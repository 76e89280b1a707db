import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {ListRow} from '../../../components/ListRow';
import {QuantityFigure} from '../../../components/QuantityFigure';
import {RowGroup} from '../../../components/RowGroup';
import {Stepper} from '../../../components/Stepper';
import {Text} from '../../../components/Text';
import {
  selectGlassesSettings,
  updateGlassesSettings,
} from '../../../core/slices/sensors.slice';
import {
  LUMINANCE_RANGE,
  MAX_GLASSES_METRIC_COUNT,
} from '../../../domain/sensors/glassesScreen';
import {SPORTS} from '../../../domain/sport';
import {useAppDispatch, useAppSelector} from '../../../hooks/useStore';
import {getMetricLabel} from '../../../i18n/metricText';
import {MetricSheet} from '../../tiles/picker/MetricSheet';

const LUMINANCE_STEP = 3;

export function GlassesCard(): ReactElement {
  const {t} = useTranslation('sensors');
  const dispatch = useAppDispatch();
  const {metricKeys, luminance} = useAppSelector(selectGlassesSettings);
  const [editedIndex, setEditedIndex] = useState<number>();

  function replaceLine(index: number, newKeys: string[]): void {
    const keys = [...metricKeys];
    keys.splice(index, 1, ...newKeys);
    dispatch(updateGlassesSettings({metricKeys: keys}));
    setEditedIndex(undefined);
  }

  return (
    <Card title={t('glasses.title')}>
      <Text color="textSecondary">{t('glasses.message')}</Text>
      <RowGroup>
        {metricKeys.map((key, index) => (
          <ListRow
            key={index}
            title={getMetricLabel(key)}
            subtitle={t('glasses.line', {lineNumber: index + 1})}
            onPress={() => setEditedIndex(index)}
          />
        ))}
        <ListRow
          title={t('glasses.brightness')}
          trailing={
            <Stepper
              label={t('glasses.brightness')}
              value={luminance}
              range={LUMINANCE_RANGE}
              step={LUMINANCE_STEP}
              onChange={value =>
                dispatch(updateGlassesSettings({luminance: value}))
              }>
              <QuantityFigure
                quantity="percent"
                value={(100 * luminance) / LUMINANCE_RANGE.max}
              />
            </Stepper>
          }
        />
      </RowGroup>
      {metricKeys.length < MAX_GLASSES_METRIC_COUNT && (
        <Button
          label={t('glasses.addMetric')}
          icon="plus"
          variant="tinted"
          onPress={() => setEditedIndex(metricKeys.length)}
        />
      )}
      {editedIndex !== undefined && (
        <MetricSheet
          selectedKey={metricKeys[editedIndex]}
          sports={SPORTS}
          actions={
            editedIndex < metricKeys.length && (
              <Button
                size="small"
                style={styles.removeButton}
                icon="trash-can-outline"
                label={t('glasses.removeMetric')}
                variant="danger"
                onPress={() => replaceLine(editedIndex, [])}
              />
            )
          }
          onSelect={key => replaceLine(editedIndex, [key])}
          onClose={() => setEditedIndex(undefined)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  removeButton: {flex: 1},
});
