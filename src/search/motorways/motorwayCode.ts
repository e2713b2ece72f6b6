import { foldWords } from '../text/fold';

export interface MotorwayCode {
  /** Lower case; empty when only a number is given. */
  letters: string;
  number: number;
  /** A branch, as in `A14dir`. */
  suffix: string;
}

/** Greek and Cyrillic letters that read as another Latin letter than they sound. */
const LOOKALIKES: Record<string, string> = { в: 'b', н: 'h', р: 'p', с: 'c', β: 'b', η: 'h', ρ: 'p' };
const LONE_LOOKALIKE = /(^|[^\p{L}])([внрсβηρ])(?=[\s-]?\d)/gu;
const MOTORWAY_WORD =
  /\b(?:(?:bundes)?autobahn|auto(?:strada|route|pista|via|snelweg|estrada|cesta|put)|motorway|dalnice|snelweg)\b/g;
const CODE = /(?:\b|(?<=\d))([a-z]{1,3})? ?(\d{1,4})(?!\d)(?: ?(dir|bis|var|racc)\b|([a-z])\b)?/g;

/** Folded words with no word for "motorway", and with the long forms of a code's letters made short. */
export function motorwayText(text: string): string {
  const latin = text
    .toLowerCase()
    .replace(LONE_LOOKALIKE, (_, before, letter) => before + LOOKALIKES[letter]);
  return foldWords(latin)
    .join(' ')
    .replace(/\bbab(?![a-z])/g, 'a')
    .replace(/\braccordo(?: autostradale)?|\br a\b/g, 'ra')
    .replace(MOTORWAY_WORD, '')
    .trim();
}

/** Every code in a text that `motorwayText` made: `a8 a9` holds two. */
export function readCodes(text: string): MotorwayCode[] {
  return [...text.matchAll(CODE)].map(([, letters = '', number, word, letter]) => ({
    letters,
    number: Number(number),
    suffix: word ?? letter ?? '',
  }));
}

/** Spanish codes keep their hyphen, as in `AP-7`, but `A7` looks alike in every country. */
export function formatMotorway({ letters, number, suffix }: MotorwayCode, country: string): string {
  const hyphen = country === 'ES' && letters !== 'a' && letters !== '' ? '-' : '';
  return `${letters.toUpperCase()}${hyphen}${number}${suffix}`;
}

/** By letters, then by number: A2 before A10. */
export function compareCodes(a: MotorwayCode, b: MotorwayCode): number {
  const byText = (x: string, y: string): number => Number(x > y) - Number(x < y);
  return byText(a.letters, b.letters) || a.number - b.number || byText(a.suffix, b.suffix);
}

/** Whether typing on would turn `start` into `code`: A2 into A21, or A14 into A14dir. */
export function continues(code: MotorwayCode, start: MotorwayCode): boolean {
  const [whole, typed] = [code, start].map(({ number, suffix }) => number + suffix);
  return code.letters === (start.letters || code.letters) && whole !== typed && whole.startsWith(typed);
}
