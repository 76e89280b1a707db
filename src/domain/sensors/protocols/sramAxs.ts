import {readInteger} from '../bytes';
import type {Protocol} from '../protocol';

const COMPANY_ID = 0x0933;

/** SRAM encrypts its gear data. Its power meters use the standard service and do work. */
export const SRAM_AXS: Protocol = {
  id: 'sramAxs',
  identifyType: ({name, manufacturerData}) =>
    (name.startsWith('SRAM') ||
      readInteger(manufacturerData, 0, 'uint16') === COMPANY_ID) &&
    'shifting',
  isUnsupported: true,
};
