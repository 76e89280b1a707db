import maxBy from 'lodash/maxBy';
import upperFirst from 'lodash/upperFirst';
import {type Turn, TURNS} from '../../../../contract/geo';
import type {Instruction} from '../../routes/locateInstructions';

const MAX_TEXT_LENGTH = 200;

/** The text of a point's descendants, by element name. */
export type PointFields = Partial<Record<string, string>>;

const TEXT_FIELDS = ['desc', 'cmt', 'name'];

/** The extension elements of OsmAnd and BRouter, of Locus, and of GraphHopper. */
const CODE_FIELDS = ['turn', 'rtePointAction', 'sign'] as const;
type TurnCodes = Record<(typeof CODE_FIELDS)[number], RegExp>;

const TURN_CODES: Partial<Record<Turn, TurnCodes>> = {
  straight: {turn: /^C$/, rtePointAction: /^(1|11)$/, sign: /^0$/},
  slightLeft: {turn: /^TSLL$/, rtePointAction: /^3$/, sign: /^-1$/},
  left: {turn: /^TL$/, rtePointAction: /^4$/, sign: /^-2$/},
  sharpLeft: {turn: /^TSHL$/, rtePointAction: /^5$/, sign: /^-3$/},
  slightRight: {turn: /^TSLR$/, rtePointAction: /^6$/, sign: /^1$/},
  right: {turn: /^TR$/, rtePointAction: /^7$/, sign: /^2$/},
  sharpRight: {turn: /^TSHR$/, rtePointAction: /^8$/, sign: /^3$/},
  keepLeft: {turn: /^KL$/, rtePointAction: /^9$/, sign: /^-7$/},
  keepRight: {turn: /^KR$/, rtePointAction: /^10$/, sign: /^7$/},
  uTurn: {turn: /^TR?U$/, rtePointAction: /^1[234]$/, sign: /^(-98|-?8)$/},
  roundabout: {
    turn: /^RN[DL]B/,
    rtePointAction: /^(2[789]|3[0-4])$/,
    sign: /^6$/,
  },
};

export const INSTRUCTION_FIELDS = new Set([...TEXT_FIELDS, ...CODE_FIELDS]);

/** A direction ends the text or continues like an instruction, unlike "Left Hand Canyon". */
function createPhrasePattern(direction: string): RegExp {
  return new RegExp(
    `^(?:(?:turn|go|make an?|take an?) )?(?:${direction})(?: turn)?(?:$|[,.]| (?:on|onto|into|to|towards?|at|and)\\b)`,
    'i',
  );
}

const TURN_PHRASES: Partial<Record<Turn, RegExp>> = {
  straight: createPhrasePattern('continue|(?:continue |keep )?straight'),
  slightLeft: createPhrasePattern('(?:slight|slightly|bear) left'),
  left: createPhrasePattern('left'),
  sharpLeft: createPhrasePattern('sharp(?:ly)? left'),
  slightRight: createPhrasePattern('(?:slight|slightly|bear) right'),
  right: createPhrasePattern('right'),
  sharpRight: createPhrasePattern('sharp(?:ly)? right'),
  keepLeft: createPhrasePattern('(?:keep|stay) left'),
  keepRight: createPhrasePattern('(?:keep|stay) right'),
  uTurn: createPhrasePattern('u[- ]?turn'),
  roundabout: /^(?=.*\broundabout\b)(?=.*\bexit\b)/i,
};

/** The app's own wording is clearer than a bare "right" or "slight left". */
const BARE_DIRECTION_PATTERN =
  /^(?:(?:slight|sharp) )?(?:left|right|straight)$/i;
const STREET_PATTERN = / onto (.+?)\.?$/i;
const EXIT_PATTERN =
  /\b(\d+)(?:st|nd|rd|th) exit|\bexit (\d+)|^RN[DL]B-?(\d+)/i;

function findPhraseTurn(text: string): Turn | undefined {
  return TURNS.find(turn => TURN_PHRASES[turn]?.test(text));
}

function findCodedTurn(fields: PointFields): Turn | undefined {
  const field = CODE_FIELDS.find(name => fields[name] !== undefined);
  if (field === undefined) {
    return undefined;
  }
  const code = fields[field] as string;
  // Our own export writes the name of the turn.
  return TURNS.find(
    turn => turn === code || TURN_CODES[turn]?.[field].test(code),
  );
}

function parseExitNumber(text: string): number | undefined {
  const match = text.match(EXIT_PATTERN);
  return match ? Number(match[1] ?? match[2] ?? match[3]) : undefined;
}

/** Reads a turn code in any language, or English text. Absent for an ordinary point. */
export function parseInstruction(
  fields: PointFields,
): Instruction['cue'] | undefined {
  const texts = TEXT_FIELDS.flatMap(
    name => fields[name]?.slice(0, MAX_TEXT_LENGTH).replace(/\s+/g, ' ') || [],
  );
  const phrase = maxBy(texts.filter(findPhraseTurn), 'length');
  const turn = findCodedTurn(fields) ?? (phrase && findPhraseTurn(phrase));
  if (!turn) {
    return undefined;
  }
  const text = phrase ?? texts.at(0) ?? '';
  const isWordingUseful =
    !BARE_DIRECTION_PATTERN.test(text) && text !== fields.turn;
  return {
    turn,
    text: isWordingUseful ? upperFirst(text) : '',
    streetName: text.match(STREET_PATTERN)?.[1],
    roundaboutExit:
      turn === 'roundabout'
        ? parseExitNumber(`${fields.turn ?? ''} ${text}`)
        : undefined,
  };
}
