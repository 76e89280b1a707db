import type {FileFormat} from '../importFile';

const SIGNATURE = '.FIT';
const SIGNATURE_OFFSET = 8;

export const FIT_FORMAT: FileFormat = {
  extensions: ['fit'],
  matchesContent: bytes =>
    String.fromCharCode(
      ...bytes.subarray(SIGNATURE_OFFSET, SIGNATURE_OFFSET + SIGNATURE.length),
    ) === SIGNATURE,
};

/** Values for which the FIT profile has no field. */
export const DEVELOPER_FIELDS = {
  eleAccuracyM: {number: 0, name: 'vertical_accuracy', type: 'float32'},
  name: {number: 1, name: 'activity_name', type: 'string'},
} as const;
