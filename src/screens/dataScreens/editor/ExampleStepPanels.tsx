import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {formatValue} from '../../../i18n/formatQuantity';
import {useUnits} from '../../../i18n/unitsContext';
import {TILE_GAP} from '../../../theme/sizes';
import {useTheme} from '../../../theme/theme';
import {FigurePanel} from '../../training/interval/FigurePanel';

const PANELS = [
  {name: 'step', quantity: 'duration', value: 222},
  {name: 'target', quantity: 'power', value: 252},
] as const;

/** The fixed panels above the tiles of the interval screen, outlined because they cannot be edited. */
export function ExampleStepPanels(): ReactElement {
  const {t} = useTranslation('dataScreens');
  const {colors} = useTheme();
  const units = useUnits();
  return (
    <View aria-hidden style={styles.panels}>
      {PANELS.map(({name, quantity, value}) => (
        <FigurePanel
          key={name}
          label={t(`editor.stepPanels.${name}`)}
          status={t('editor.stepPanels.fixed')}
          statusColor="textSecondary"
          text={formatValue(quantity, value, units)}
          color="textSecondary"
          style={[styles.panel, {borderColor: colors.border}]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  panels: {flex: 1, gap: TILE_GAP},
  panel: {borderWidth: 1, flex: 1},
});
