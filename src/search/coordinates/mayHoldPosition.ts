import { isLink } from './mapLink';
import { tokenize } from './tokens';

/** A decimal, a degree sign or a plus code, whatever stands around it. */
const POSITION_MARK = /\d[.,]\d|\d\s*[°º˚]|\w{4}\+/;
/** `E-28001` and `040 01` read as coordinates too, but give whole degrees at most. */
const POSTAL_SHAPE = /^[a-z]{0,3}[- ]?\d+(?:[- ]\d+)?$/i;

/** Whether text is a position or a link, or on its way to becoming one. */
export function mayHoldPosition(text: string): boolean {
  if (isLink(text) || POSITION_MARK.test(text)) return true;
  return /\d/.test(text) && Array.isArray(tokenize(text)) && !POSTAL_SHAPE.test(text);
}
