import { foldWords } from '../text/fold';
import { CONNECTIVES, SAINTS, wordSet } from '../text/smallWords';
import { JOINED_KINDS, MONTHS, ROAD_LETTERS, STREET_KINDS, WORD_PAIRS } from './streetTypes';

export interface StreetWord {
  text: string;
  /** A `name`, a `road` such as `ss16` or the `day` of a date identifies a street. The others only help to choose. */
  role: 'name' | 'road' | 'day' | 'kind' | 'number' | 'filler';
  /** The same for every way to write the word. */
  meaning: string;
  /** The position among the folded words of the first and the last that this one was made of. */
  first: number;
  last: number;
}

const FILLERS = wordSet('km sn snc bis nr no n num ind');
const NUMBER = /^\d/;
const ROMAN = /^(x{0,3})(ix|iv|v?i{0,3})$/;
const ROMAN_UNITS = ['', 'i', 'ii', 'iii', 'iv', 'v', 'vi', 'vii', 'viii', 'ix'];
const PIECES = /\d+|\D+/g;

export function identifies(word: StreetWord): boolean {
  return word.role === 'name' || word.role === 'road' || word.role === 'day';
}

function classify(text: string, first: number, last: number, isInitial = false): StreetWord {
  const kind = !isInitial && STREET_KINDS.get(text);
  if (kind) return { text, role: 'kind', meaning: kind, first, last };
  if (NUMBER.test(text)) return { text, role: 'number', meaning: text, first, last };
  if (SAINTS.has(text)) return { text, role: 'filler', meaning: 's', first, last };
  const isFiller = text.length === 1 || CONNECTIVES.has(text) || FILLERS.has(text);
  return { text, role: isFiller ? 'filler' : 'name', meaning: text, first, last };
}

/** Where the road starts that a number after these words belongs to: `SS 16`, `S.P. n. 9`. -1 for `Via Roma n. 7`. */
function roadStart(words: readonly StreetWord[]): number {
  const at = words.length - 1;
  if (at < 0) return -1;
  const before = words[at - 1];
  const isNumberSign = /^(n|nr|no)$/.test(words[at].text);
  if (isNumberSign && before?.role === 'kind' && ROAD_LETTERS.test(before.meaning)) return at - 1;
  const followsAddress = before && (before.role === 'number' || (isNumberSign && identifies(before)));
  return ROAD_LETTERS.test(words[at].meaning) && (words[at].role === 'kind' || !followsAddress) ? at : -1;
}

/** Whether a number after these words would be a road's. */
export function takesRoadNumber(words: readonly StreetWord[]): boolean {
  return roadStart(words) >= 0;
}

/** `auhofstr` gives `auhof` and `str`. */
function splitJoined(word: string): [string, string] | null {
  const kind =
    word.length > 4 &&
    !STREET_KINDS.has(word) &&
    JOINED_KINDS.get(word[word.length - 1])?.find(
      (ending) => word.endsWith(ending) && word.length - ending.length >= 3,
    );
  return kind ? [word.slice(0, -kind.length), kind] : null;
}

/** Makes the word before a month its day, written in Arabic or Roman numerals. */
function markDay(word: StreetWord | undefined): void {
  if (!word) return;
  const roman = ROMAN.exec(word.text);
  const day = roman ? 10 * roman[1].length + ROMAN_UNITS.indexOf(roman[2]) : Number(word.text);
  if (day <= 31) Object.assign(word, { role: 'day', text: String(day), meaning: String(day) });
}

/** Reads a street, stored or typed, into words that compare alike however they were shortened or joined. */
export function streetWords(text: string): StreetWord[] {
  const words: StreetWord[] = [];
  foldWords(text).forEach((folded, at) => {
    for (const piece of folded.match(PIECES) ?? []) {
      const previous = words[words.length - 1];
      const pair = previous && WORD_PAIRS.get(`${previous.text} ${piece}`);
      const road = NUMBER.test(piece) ? roadStart(words) : -1;
      const joined = splitJoined(piece);
      if (pair) {
        words[words.length - 1] = classify(pair, previous.first, at);
      } else if (road >= 0) {
        const [{ meaning, first }] = words.splice(road);
        const code = meaning + Number(piece);
        words.push({ text: code, role: 'road', meaning: code, first, last: at });
      } else if (joined) {
        words.push(classify(joined[0], at, at), classify(joined[1], at, at));
      } else {
        if (MONTHS.has(piece)) markDay(previous?.text === 'de' ? words[words.length - 2] : previous);
        // The `V.` of `Via V. Veneto` is not another `via`.
        words.push(classify(piece, at, at, piece.length === 1 && previous?.role === 'kind'));
      }
    }
  });
  return words;
}
