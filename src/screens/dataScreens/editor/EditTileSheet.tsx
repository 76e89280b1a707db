import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../../components/IconButton';
import type {DataScreen} from '../../../domain/dataScreens/dataScreen';
import {
  moveTile,
  removeTile,
  setTileMetric,
  setTileSize,
} from '../../../domain/dataScreens/editTiles';
import {MetricSheet} from '../../tiles/picker/MetricSheet';

interface Props {
  screen: DataScreen;
  tileIndex: number;
  /** The metric that the preview shows for the tile. */
  selectedKey: string;
  onChange(screen: DataScreen): void;
  /** Receives the tile's new index after a move, and `undefined` to close the sheet. */
  onIndexChange(tileIndex: number | undefined): void;
}

export function EditTileSheet({
  screen,
  tileIndex,
  selectedKey,
  onChange,
  onIndexChange,
}: Props): ReactElement {
  const {t} = useTranslation('dataScreens');

  function handleMove(toIndex: number): void {
    onChange(moveTile(screen, tileIndex, toIndex));
    onIndexChange(toIndex);
  }

  function handleRemove(): void {
    onIndexChange(undefined);
    onChange(removeTile(screen, tileIndex));
  }

  return (
    <MetricSheet
      selectedKey={selectedKey}
      size={screen.tiles[tileIndex].size}
      sports={screen.sports}
      actions={
        <>
          <IconButton
            icon="arrow-left"
            label={t('picker.moveEarlier')}
            variant="muted"
            isDisabled={tileIndex === 0}
            onPress={() => handleMove(tileIndex - 1)}
          />
          <IconButton
            icon="arrow-right"
            label={t('picker.moveLater')}
            variant="muted"
            isDisabled={tileIndex === screen.tiles.length - 1}
            onPress={() => handleMove(tileIndex + 1)}
          />
          <IconButton
            icon="trash-can-outline"
            label={t('picker.removeTile')}
            variant="danger"
            onPress={handleRemove}
          />
        </>
      }
      onSelect={metricKey =>
        onChange(setTileMetric(screen, tileIndex, metricKey))
      }
      onResize={size => onChange(setTileSize(screen, tileIndex, size))}
      onClose={() => onIndexChange(undefined)}
    />
  );
}
