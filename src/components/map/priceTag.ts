import metrics from '../../../generated/map/metrics.json';
import type { Expression } from './iconLayer';
import type { PinPrice } from './types';

/** The most characters that a tag holds, spaces aside. Each has a layer of its own. */
export const TAG_CHARACTERS = 12;
const TAG_PADDING = 5;

/**
 * MapLibre takes longer over each property of a feature, so a character is one number, and two share a property.
 * It holds the code point, and below that one of so many steps across the widest tag.
 */
const STEPS = 2 ** 10;
const CHARACTER = 2 ** 14 * STEPS;
const REACH = Math.max(...metrics.tagWidths) / 2;

const advances: Record<string, number | undefined> = metrics.advances;

const propertyOf = (slot: number): string => `c${slot >> 1}`;
const placeOf = (slot: number): number => CHARACTER ** (slot % 2);

/**
 * Feature properties that spell a price in images: `tag` names the background, and `tagCharacter` reads the rest.
 * A price that cannot be spelled in full gets no tag, since part of a price would mislead.
 */
export function priceTag({ text, old }: PinPrice): Record<string, string | number | boolean> {
  const characters = [...text.trim().replace(/\s/g, ' ')];
  const widths = characters.map((character) => advances[character] ?? Infinity);
  const width = widths.reduce((sum, each) => sum + each, 0);
  const tagWidth = metrics.tagWidths.find((each) => each >= width + 2 * TAG_PADDING);
  const inked = characters.filter((character) => character !== ' ').length;
  if (!tagWidth || inked === 0 || inked > TAG_CHARACTERS) return {};

  const packed: Record<string, number> = {};
  let pen = -width / 2;
  let slot = 0;
  characters.forEach((character, index) => {
    if (character !== ' ') {
      const step = Math.round(((pen + widths[index] / 2 + REACH) / (2 * REACH)) * STEPS);
      const property = propertyOf(slot);
      packed[property] = (packed[property] ?? 0) + (character.charCodeAt(0) * STEPS + step) * placeOf(slot++);
    }
    pen += widths[index];
  });
  return Object.assign(packed, old ? { tag: `tag-old-${tagWidth}`, old } : { tag: `tag-${tagWidth}` });
}

/** How a layer draws the nth character of a tag whose middle lies at `y`. */
export function tagCharacter(slot: number, y: number): Record<'present' | 'image' | 'offset', Expression> {
  const property = propertyOf(slot);
  const character: Expression = ['%', ['floor', ['/', ['get', property], placeOf(slot)]], CHARACTER];
  return {
    present: ['all', ['has', property], ['>=', ['get', property], placeOf(slot)]],
    image: ['concat', 'char-', ['to-string', ['floor', ['/', character, STEPS]]]],
    // No expression builds an array, but this one maps a step to [x, y].
    offset: [
      'interpolate',
      ['linear'],
      ['%', character, STEPS],
      0,
      ['literal', [-REACH, y]],
      STEPS,
      ['literal', [REACH, y]],
    ],
  };
}
