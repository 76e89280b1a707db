import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '../../../components/Button';
import {
  type DataScreen,
  getMaxTileCount,
  type TileSize,
} from '../../../domain/dataScreens/dataScreen';
import {
  addTile,
  getDefaultTileSize,
} from '../../../domain/dataScreens/editTiles';
import {MetricSheet} from '../../tiles/picker/MetricSheet';

interface Props {
  screen: DataScreen;
  onChange(screen: DataScreen): void;
}

export function AddTileButton({screen, onChange}: Props): ReactElement {
  const {t} = useTranslation('dataScreens');
  // Present while the sheet is open.
  const [size, setSize] = useState<TileSize>();
  return (
    <>
      <Button
        icon="plus"
        label={t('editor.addTile')}
        isDisabled={screen.tiles.length >= getMaxTileCount(screen)}
        style={styles.button}
        onPress={() => setSize(getDefaultTileSize(screen.layout))}
      />
      {size && (
        <MetricSheet
          size={size}
          sports={screen.sports}
          onSelect={metricKey => onChange(addTile(screen, {metricKey, size}))}
          onResize={setSize}
          onClose={() => setSize(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {flex: 1},
});
