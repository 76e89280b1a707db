import type {GlassesCommand} from './protocols/activeLook';

export const MAX_GLASSES_METRIC_COUNT = 3;
export const LUMINANCE_RANGE = {min: 3, max: 15};

// The display is 304 × 256 pixels, with margins of 30 and 25.
const LEFT_X = 274;
const UPRIGHT_ROTATION = 4;
const WHITE = 15;
const ALERT_STYLE = {topY: 230, lineHeight: 26, font: 1};
const METRIC_STYLE = {topY: 168, lineHeight: 50, font: 2};
/** Matches whole words up to the 20 characters that fit a line of the small font. */
const ALERT_LINE_PATTERN = /\S.{0,19}(?=\s|$)|\S{20}/g;
const MAX_ALERT_LINE_COUNT = 2;

export interface GlassesScreen {
  alert?: string;
  metricLines: string[];
  luminance: number;
}

function listTextCommands(
  lines: string[],
  {topY, lineHeight, font}: typeof METRIC_STYLE,
): GlassesCommand[] {
  return lines.map((text, index) => ({
    command: 'drawText',
    x: LEFT_X,
    y: topY - index * lineHeight,
    rotation: UPRIGHT_ROTATION,
    font,
    grayLevel: WHITE,
    text,
  }));
}

function listSetupCommands(
  {luminance}: GlassesScreen,
  previous: GlassesScreen | undefined,
): GlassesCommand[] {
  const commands: GlassesCommand[] = [];
  if (previous === undefined) {
    // A dropout can leave a hold open. The gesture sensor would only drain the battery.
    commands.push(
      {command: 'resetHolds'},
      {command: 'setGestureDetection', isEnabled: false},
    );
  }
  if (luminance !== previous?.luminance) {
    commands.push({command: 'setLuminance', level: luminance});
  }
  return commands;
}

/** Pixels persist, so a screen is cleared and redrawn within a hold, which prevents flicker. */
export function listScreenCommands(
  screen: GlassesScreen,
  previous: GlassesScreen | undefined,
): GlassesCommand[] {
  const {alert, metricLines} = screen;
  const alertLines = alert?.match(ALERT_LINE_PATTERN) ?? [];
  return [
    ...listSetupCommands(screen, previous),
    {command: 'hold'},
    {command: 'clear'},
    ...listTextCommands(alertLines.slice(0, MAX_ALERT_LINE_COUNT), ALERT_STYLE),
    ...listTextCommands(metricLines, METRIC_STYLE),
    {command: 'flush'},
  ];
}
