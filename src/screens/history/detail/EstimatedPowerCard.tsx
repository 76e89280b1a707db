import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {ProgressSheet} from '../../../components/ProgressSheet';
import {QuantityFigure} from '../../../components/QuantityFigure';
import {Text} from '../../../components/Text';
import {showToast} from '../../../components/Toast';
import type {Activity} from '../../../domain/activity/activity';
import type {Bike} from '../../../domain/bike';
import {useActivityChange} from '../../../hooks/useActivityChange';
import {useEntitlement} from '../../../hooks/useEntitlement';
import {useRuntime} from '../../../hooks/useRuntime';
import {useSheet} from '../../../hooks/useSheet';
import {formatBikeDetails} from '../../../i18n/formatBikeDetails';
import {joinDetails} from '../../../i18n/joinDetails';
import {useUnits} from '../../../i18n/unitsContext';
import {SPACING} from '../../../theme/sizes';
import {EstimateSheet} from './EstimateSheet';

interface Props {
  activity: Activity;
  hasWeather: boolean;
}

export function EstimatedPowerCard({
  activity,
  hasWeather,
}: Props): ReactElement {
  const {t} = useTranslation('history');
  const units = useUnits();
  const {activities} = useRuntime();
  const {isEntitled, runIfEntitled} = useEntitlement('estimatedPower');
  const {runChange, progressProps} = useActivityChange();
  const {openSheet, sheetProps} = useSheet();

  const {hasEstPower, estimateSetup, avgEstPowerW} = activity;
  const windNote = t(hasWeather ? 'estimate.withWind' : 'estimate.withoutWind');

  function applySetup(setup?: Bike): void {
    runChange(async options => {
      await activities.setEstimatedPower(activity.id, setup, options);
      showToast('success', t(setup ? 'estimate.added' : 'estimate.removed'));
    });
  }

  return (
    <Card
      title={t('readings.estPowerW')}
      accessory={
        hasEstPower &&
        isEntitled && <QuantityFigure quantity="power" value={avgEstPowerW} />
      }>
      {estimateSetup && (
        <Text>
          {joinDetails([
            estimateSetup.name,
            formatBikeDetails(estimateSetup, units),
          ])}
        </Text>
      )}
      <Text color="textSecondary">
        {hasEstPower ? windNote : t('estimate.invitation')}
      </Text>
      <View style={styles.actions}>
        <Button
          icon={isEntitled ? 'lightning-bolt' : 'lock-outline'}
          label={t(hasEstPower ? 'estimate.recalculate' : 'estimate.add')}
          variant="tinted"
          onPress={() => runIfEntitled(openSheet)}
          style={styles.action}
        />
        {hasEstPower && (
          <Button
            label={t('estimate.remove')}
            variant="muted"
            onPress={() => applySetup(undefined)}
            style={styles.action}
          />
        )}
      </View>
      <EstimateSheet
        {...sheetProps}
        activity={activity}
        windNote={windNote}
        onSubmit={applySetup}
      />
      <ProgressSheet {...progressProps} title={t('estimate.progress')} />
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.s},
  action: {flexGrow: 1},
});
