import { identifies, streetWords } from './streetWords';
import type { StreetWord } from './streetWords';

/** The part of an address that may name its town. */
export interface TownPart {
  text: string;
  /** It follows a comma, a house number or a kind of street, so it may be unfinished or misspelled. */
  setApart: boolean;
}

const PIECE = /[^\s,]+,?/g;
/** No town has more words, even with its code, province and country. */
const MAX_TOWN_PIECES = 8;

/** A name, or a number too long for a house. */
const isPlace = (word: StreetWord): boolean => identifies(word) || /^\d{5}/.test(word.text);
const isKind = ({ role }: StreetWord): boolean => role === 'kind';

/** What may follow the street, the longest first, and then what may precede it. */
export function townParts(address: string): TownPart[] {
  const pieces = address.replace(/\s*,\s*/g, ', ').match(PIECE) ?? [];
  const words = pieces.map(streetWords);
  const after: TownPart[] = [];
  const before: TownPart[] = [];
  for (let cut = 1; cut < pieces.length; cut++) {
    const [head, tail] = [words.slice(0, cut).flat(), words.slice(cut).flat()];
    if (!head.some(identifies) || !tail.some(isPlace)) continue;
    const comma = pieces[cut - 1].endsWith(',');
    const last = head[head.length - 1];
    const setApart = comma || isKind(last) || /\d/.test(pieces[cut - 1]);
    // A street's name goes on after `da` in `Via Leonardo da Vinci`, and before `Street` in `Downing Street`.
    const mayEnd = setApart || (last.role !== 'filler' && !isKind(tail[0]));
    if (mayEnd && pieces.length - cut <= MAX_TOWN_PIECES)
      after.push({ text: pieces.slice(cut).join(' '), setApart });
    if ((comma || words[cut].some(isKind)) && cut <= MAX_TOWN_PIECES)
      before.unshift({ text: pieces.slice(0, cut).join(' '), setApart: false });
  }
  return [...after, ...before];
}
