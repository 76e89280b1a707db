/** Appends an alpha channel to a six-digit hex `color`. `opacity` is from 0 to 1. */
export function applyOpacity(color: string, opacity: number): string {
  const alpha = Math.round(255 * opacity);
  return color + alpha.toString(16).padStart(2, '0');
}
