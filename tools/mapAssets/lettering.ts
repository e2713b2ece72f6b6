import { MARKER_COLORS } from '../../src/theme/mapColors';
import type { Drawing } from './svg';
import { advanceOf, pill, text } from './svg';

const DIGITS = [...'0123456789'];
/** Separators, currency codes, and the signs that the app's languages give to European currencies. */
const PRICE_CHARACTERS = [...DIGITS, ...'.,ABCDEFGHIJKLMNOPQRSTUVWXYZ€£$čeiklłrtz'];
const PRICE_SIZE = 12.5;
const COUNT_SIZE = 14;
const TAG_WIDTHS = [40, 48, 54, 60, 66, 72, 80, 88, 100, 116];
const TAG_HEIGHT = 21;

interface TextMetrics {
  /** The width of each character of a price, in points. */
  advances: Record<string, number>;
  countAdvance: number;
  tagWidths: number[];
}

export function textMetrics(): TextMetrics {
  return {
    advances: Object.fromEntries([' ', ...PRICE_CHARACTERS].map((c) => [c, advanceOf(c, PRICE_SIZE)])),
    countAdvance: advanceOf('2', COUNT_SIZE),
    tagWidths: TAG_WIDTHS,
  };
}

/** The digits of a cluster's count. */
export function countDrawings(): Record<string, Drawing> {
  return Object.fromEntries(
    DIGITS.map((digit) => [
      `count-${digit}`,
      { width: 12, height: 14, body: text(digit, COUNT_SIZE, MARKER_COLORS.rim) },
    ]),
  );
}

function tag(width: number, fill: string): Drawing {
  const body = pill(width, TAG_HEIGHT, `fill="${fill}" filter="url(#shadow)"`);
  return { width: width + 8, height: TAG_HEIGHT + 9, body };
}

/** The characters of a price, named by code point, and the tags that they stand on. */
export function priceDrawings(): Record<string, Drawing> {
  return Object.fromEntries([
    ...PRICE_CHARACTERS.map((character) => [
      `char-${character.codePointAt(0)}`,
      { width: 14, height: 16, body: text(character, PRICE_SIZE, MARKER_COLORS.ink) },
    ]),
    ...TAG_WIDTHS.flatMap((width) => [
      [`tag-${width}`, tag(width, MARKER_COLORS.rim)],
      [`tag-old-${width}`, tag(width, MARKER_COLORS.oldTag)],
    ]),
  ]);
}
