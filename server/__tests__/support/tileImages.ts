export function readPngSize(png: Buffer) {
  const offset = png.indexOf('IHDR') + 4;
  return [png.readUInt32BE(offset), png.readUInt32BE(offset + 4)];
}

/** Returns the colors that a paletted PNG uses, as `#RRGGBB`. */
export function listPngColors(png: Buffer) {
  const offset = png.indexOf('PLTE') + 4;
  const palette = png.toString(
    'hex',
    offset,
    offset + png.readUInt32BE(offset - 8),
  );
  return palette
    .toUpperCase()
    .match(/.{6}/g)!
    .map(color => `#${color}`);
}
