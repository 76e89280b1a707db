// Intl.NumberFormat crosses into Java on Android, which is too slow for 24 tiles a second.
export function formatDecimal(value: number, fractionDigits: number): string {
  const [integerPart, fraction] = Math.abs(value)
    .toFixed(fractionDigits)
    .split('.');
  const groupedPart = integerPart.replace(/\B(?=(\d{3})+$)/g, ',');
  const text = fraction ? `${groupedPart}.${fraction}` : groupedPart;
  return value < 0 && /[1-9]/.test(text) ? `-${text}` : text;
}

export function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Rounds to whole seconds. */
export function splitDuration(durationS: number): {
  hours: number;
  minutes: number;
  seconds: number;
} {
  const totalS = Math.round(durationS);
  return {
    hours: Math.floor(totalS / 3600),
    minutes: Math.floor(totalS / 60) % 60,
    seconds: totalS % 60,
  };
}

/** Returns "m:ss", or "h:mm:ss" from one hour. */
export function formatDuration(durationS: number): string {
  const {hours, minutes, seconds} = splitDuration(durationS);
  const secondsText = padTwoDigits(seconds);
  return hours > 0
    ? `${hours}:${padTwoDigits(minutes)}:${secondsText}`
    : `${minutes}:${secondsText}`;
}
