import {str as calculateCrc32} from 'crc-32';

/**
 * Stores each line after the header as `[checksum, line]`. The checksum covers all
 * lines so far, so a missing or repeated line is detected too. gzip's own checksum
 * comes only after everything has been restored, and fflate ignores it.
 */
export class LineChecksum {
  private checksum = 0;

  addChecksum(json: string): string {
    this.checksum = calculateCrc32(json, this.checksum);
    return `[${this.checksum},${json}]`;
  }

  /** Returns the line's JSON without the checksum. */
  verifyChecksum(text: string): string {
    const json = text.slice(text.indexOf(',') + 1, -1);
    if (this.addChecksum(json) !== text) {
      throw new RangeError(`text must start with checksum ${this.checksum}`);
    }
    return json;
  }
}
