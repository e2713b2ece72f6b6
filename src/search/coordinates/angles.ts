import type { PositionProblem } from './problem';
import { tokenize } from './tokens';
import type { Axis, Direction, Token } from './tokens';

/** One coordinate. The sign of `degrees` follows its direction, taking `O` as east. */
export interface Angle {
  degrees: number;
  /** Set when a direction or a label says which it is. */
  axis?: Axis;
  direction?: Direction;
}

type NumberToken = Extract<Token, { type: 'number' }>;

interface Group {
  numbers: NumberToken[];
  direction?: Direction;
  axis?: Axis;
}

/** Whether a number goes on as the minutes or seconds of a group. */
function continues({ numbers }: Group, number: NumberToken, bareMinutes: boolean): boolean {
  if (numbers.length === 0) return true;
  const last = numbers[numbers.length - 1];
  if (number.negative || number.unit === 0 || numbers.length === 3) return false;
  return (
    number.unit !== undefined || (Number.isInteger(last.value) && (bareMinutes || last.unit !== undefined))
  );
}

function group(tokens: readonly Token[], bareMinutes: boolean): Group[] | PositionProblem {
  const groups: Group[] = [];
  const directionsLead =
    tokens.find(({ type }) => type === 'number' || type === 'direction')?.type === 'direction';
  let open: Group | null = null;
  const start = (): Group => groups[groups.push({ numbers: [] }) - 1];

  for (const token of tokens) {
    if (token.type === 'separator') {
      if (open?.numbers.length) open = null;
    } else if (token.type === 'label') {
      open = start();
      open.axis = token.axis;
    } else if (token.type === 'number') {
      if (!open || !continues(open, token, bareMinutes)) open = start();
      open.numbers.push(token);
    } else {
      if (!open || (directionsLead && open.numbers.length > 0)) open = start();
      if (open.direction) return 'conflictingDirections';
      open.direction = token.direction;
      if (open.numbers.length > 0) open = null;
    }
  }
  return groups;
}

function toAngle({ numbers, direction, axis }: Group): Angle | PositionProblem {
  if (numbers.length === 0 || numbers[0].unit) return 'notANumber';
  let degrees = 0;
  let lastUnit = -1;
  for (const { value, unit = lastUnit + 1 } of numbers) {
    if (unit <= lastUnit || (lastUnit === 0 && !Number.isInteger(degrees))) return 'notANumber';
    if (unit > 0 && value >= 60) return 'minutesRange';
    degrees += value / 60 ** unit;
    lastUnit = unit;
  }
  const { negative } = numbers[0];
  const pointed = direction && (direction === 'N' || direction === 'S' ? 'lat' : 'lon');
  if (negative && (direction === 'N' || direction === 'E')) return 'conflictingDirections';
  if (pointed && axis && pointed !== axis) return 'conflictingDirections';
  const isNegative = negative || direction === 'S' || direction === 'W';
  return { degrees: isNegative ? -degrees : degrees, axis: pointed ?? axis, direction };
}

/**
 * The coordinates in a text. Numbers with no unit are read as minutes and seconds only where that is safe: when
 * the text is known to hold `one` coordinate, or when directions mark where each ends.
 */
export function readAngles(text: string, one: boolean): Angle[] | PositionProblem {
  const tokens = tokenize(text);
  if (typeof tokens === 'string') return tokens;
  const groups = group(tokens, one || tokens.filter(({ type }) => type === 'direction').length > 1);
  if (typeof groups === 'string') return groups;
  const angles = groups.map(toAngle);
  return angles.find((angle) => typeof angle === 'string') ?? (angles as Angle[]);
}
