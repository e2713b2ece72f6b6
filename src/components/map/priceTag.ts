import metrics from '../../../generated/map/metrics.json';
import type { PinPrice } from './types';

/** The most characters that a tag holds, spaces aside. Each has a layer of its own. */
export const TAG_CHARACTERS = 12;
const TAG_PADDING = 5;

const advances: Record<string, number | undefined> = metrics.advances;

/**
 * Feature properties that spell a price in images: `tag` names the background, and the nth character has its
 * code point in `c<n>` and its distance from the middle in `x<n>`.
 * A price that cannot be spelled in full gets no tag, since part of a price would mislead.
 */
export function priceTag({ text, old }: PinPrice): Record<string, string | number | boolean> {
  const characters = [...text.trim().replace(/\s/g, ' ')];
  const widths = characters.map((character) => advances[character] ?? Infinity);
  const width = widths.reduce((sum, each) => sum + each, 0);
  const tagWidth = metrics.tagWidths.find((each) => each >= width + 2 * TAG_PADDING);
  const inked = characters.filter((character) => character !== ' ').length;
  if (!tagWidth || inked === 0 || inked > TAG_CHARACTERS) return {};

  const properties: ReturnType<typeof priceTag> = old
    ? { tag: `tag-old-${tagWidth}`, old }
    : { tag: `tag-${tagWidth}` };
  let pen = -width / 2;
  let slot = 0;
  characters.forEach((character, index) => {
    if (character !== ' ') {
      properties[`c${slot}`] = character.charCodeAt(0);
      properties[`x${slot++}`] = Math.round((pen + widths[index] / 2) * 10) / 10;
    }
    pen += widths[index];
  });
  return properties;
}
