import { OTHER_HABITS, PLAIN_LETTERS } from './letters';

const NOT_ASCII = /[^\x20-\x7e]/;
const FOREIGN_LETTER = /[οαε]υ|[^\x20-\x7e]/g;
const MARKS = /[\p{M}\p{Cf}]/gu;
const ASCII_WORD = /[a-z0-9]+/g;
const PLAIN_WORD = /^[A-Za-z0-9]*$/;
const ANY_WORD = /[\p{L}\p{N}]+/gu;

const HABITS = OTHER_HABITS.map((letters) => ({
  letters,
  pattern: new RegExp(`[οαε][υύ]|[${Object.keys(letters).join('')}]`, 'g'),
}));

export function isAscii(text: string): boolean {
  return !NOT_ASCII.test(text);
}

/** The words of a text in lower case, with no accents, and with Greek, Cyrillic and Georgian in Latin letters. */
export function foldWords(text: string): string[] {
  if (isAscii(text)) return text.toLowerCase().match(ASCII_WORD) ?? [];
  const latin = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(MARKS, '')
    .replace(FOREIGN_LETTER, (letter) => PLAIN_LETTERS[letter] ?? letter);
  return latin.match(isAscii(latin) ? ASCII_WORD : ANY_WORD) ?? [];
}

/** The folded words, joined, so that spaces, hyphens and apostrophes make no difference. */
export function foldKey(text: string): string {
  return PLAIN_WORD.test(text) ? text.toLowerCase() : foldWords(text).join('');
}

/** The text, then its other usual spellings: `Köln` gives `Köln` and `koeln`. */
export function spellings(text: string): string[] {
  if (isAscii(text)) return [text];
  const lower = text.normalize('NFC').toLowerCase();
  const others = HABITS.map(({ letters, pattern }) =>
    lower.replace(pattern, (letter) => letters[letter] ?? letter),
  );
  return [text, ...others.filter((other) => other !== lower)];
}
