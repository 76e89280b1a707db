const SHARED_COLORS = {
  /** Text and icons on the gradient. */
  onGradient: '#FFFFFF',
  /** A translucent control on the gradient. */
  gradientControl: '#FFFFFF29',
  brand: '#27308A',
  brandAccent: '#5FE0FF',
  /** Text and icons on a zone color. Only black has a contrast of 4.5:1 on all seven. */
  onZone: '#000000',
  scrim: '#070A12A6',
  shadow: '#0B0E141F',
  transparent: '#00000000',
  power: '#8B5CF6',
  heartRate: '#E8413C',
  speed: '#2D9CEB',
  cadence: '#F5862B',
  elevation: '#22B573',
  track: '#F5662B',
  /** The ridden track beside a route. */
  ridden: '#7C8898',
  /** The navigation banner, on and off the route. */
  cue: '#0868C6',
  cueWarning: '#BE4108',
  onCue: '#FFFFFF',
  goal: '#22B573',
  highlight: '#F2C12E',
};

export const LIGHT_COLORS = {
  ...SHARED_COLORS,
  background: '#EDF1F6',
  recordingBackground: '#EDF1F6',
  surface: '#FFFFFF',
  surfaceMuted: '#F2F5F9',
  text: '#14181F',
  textSecondary: '#5B6573',
  border: '#E1E6ED',
  /** An inactive track or dot. */
  inactive: '#C3CBD6',
  primary: '#0868C6',
  onPrimary: '#FFFFFF',
  primaryTint: '#E3F1FD',
  primarySoft: '#BEDFF9',
  success: '#0B8563',
  caution: '#BF5300',
  danger: '#C22431',
  dangerTint: '#FCE9EA',
  warningSurface: '#FFE9B8',
  onWarning: '#5C3B00',
  gradientStart: '#27308A',
  gradientMiddle: '#1463C6',
  gradientEnd: '#19A9EC',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  ...SHARED_COLORS,
  background: '#0B0E14',
  recordingBackground: '#000000',
  surface: '#171C26',
  surfaceMuted: '#212835',
  text: '#F4F7FB',
  textSecondary: '#9AA7B8',
  border: '#2A3240',
  inactive: '#465164',
  primary: '#2FB8FF',
  onPrimary: '#04121F',
  primaryTint: '#11304A',
  primarySoft: '#1B4E75',
  success: '#3DD598',
  caution: '#F5862B',
  danger: '#FF6B72',
  dangerTint: '#3A1A20',
  warningSurface: '#3D2C05',
  onWarning: '#FFD98A',
  gradientStart: '#161B52',
  gradientMiddle: '#0E3F82',
  gradientEnd: '#0C4E78',
};

export const ZONE_COLORS = [
  '#8A97A8',
  '#2D9CEB',
  '#22B573',
  '#F2C12E',
  '#F5862B',
  '#E8413C',
  '#A64DDB',
];
