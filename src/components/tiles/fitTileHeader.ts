import sumBy from 'lodash/sumBy';
import type {Size} from '../../domain/geo/projection';
import {listLabelVariants} from '../../i18n/metricText';

const REGULAR_HEADER = {padding: 12, top: 8, height: 26, fontSize: 13};
const COMPACT_HEADER = {padding: 8, top: 4, height: 20, fontSize: 11};
const DENSE_HEADER = {padding: 7, top: 2, height: 16, fontSize: 10};
const DETAIL_GAP = 4;

// Upper estimates of the advance widths of Poppins Medium, in em.
const CHARACTER_WIDTHS_EM = [
  {characters: ' ijlI.,:′', widthEm: 0.28},
  {characters: 'frt1', widthEm: 0.39},
  {characters: 'LFEksvxyz/°', widthEm: 0.56},
  {characters: 'mwMW%', widthEm: 1},
  {characters: 'CGOQ', widthEm: 0.79},
];
const DEFAULT_WIDTH_EM = 0.67;

interface TileHeader {
  padding: number;
  top: number;
  height: number;
  fontSize: number;
  text: string;
  showsDetail: boolean;
}

function measureLabelEm(text: string): number {
  return sumBy(
    [...text],
    character =>
      CHARACTER_WIDTHS_EM.find(({characters}) => characters.includes(character))
        ?.widthEm ?? DEFAULT_WIDTH_EM,
  );
}

function getHeaderSizes({width, height}: Size): typeof REGULAR_HEADER {
  if (width < 105 || height < 56) {
    return DENSE_HEADER;
  }
  return width < 140 || height < 76 ? COMPACT_HEADER : REGULAR_HEADER;
}

/** Makes `label` fit without truncation: first without `detail`, then abbreviated, then smaller. */
export function fitTileHeader(
  label: string,
  detail: string,
  size: Size,
): TileHeader {
  const sizes = getHeaderSizes(size);
  const width = size.width - 2 * sizes.padding;
  const variants = listLabelVariants(label);
  const text =
    variants.find(
      variant => measureLabelEm(variant) * sizes.fontSize <= width,
    ) ?? variants[variants.length - 1];
  return {
    ...sizes,
    text,
    fontSize: Math.max(
      1,
      Math.min(sizes.fontSize, width / measureLabelEm(text)),
    ),
    showsDetail:
      measureLabelEm(text + detail) * sizes.fontSize + DETAIL_GAP <= width,
  };
}
