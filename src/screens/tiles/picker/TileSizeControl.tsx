import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {CloseButton} from '../../../components/CloseButton';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {
  TILE_SIZES,
  type TileSize,
} from '../../../domain/dataScreens/dataScreen';

interface Props {
  size: TileSize;
  onResize(size: TileSize): void;
  /** Adds a close button. */
  onClose?(): void;
}

export function TileSizeControl({
  size,
  onResize,
  onClose,
}: Props): ReactElement {
  const {t} = useTranslation('dataScreens');
  return (
    <>
      <SegmentedControl
        label={t('picker.size')}
        options={TILE_SIZES.map(value => ({
          value,
          label: t(`picker.sizes.${value}`),
        }))}
        value={size}
        onChange={onResize}
      />
      {onClose && <CloseButton onPress={onClose} />}
    </>
  );
}
