import { foldKey } from '../text/fold';
import type { PositionProblem } from './problem';

/** `O` is east in German, and west in French, Italian and Spanish. */
export type Direction = 'N' | 'S' | 'E' | 'W' | 'O';
export type Axis = 'lat' | 'lon';

export type Token =
  /** `unit` is 0 for degrees, 1 for minutes and 2 for seconds. */
  | { type: 'number'; value: number; negative: boolean; unit?: number }
  | { type: 'direction'; direction: Direction }
  | { type: 'label'; axis: Axis }
  | { type: 'separator' };

const DIRECTIONS: [RegExp, Direction][] = [
  [/^(n|north|nord|norte)$/, 'N'],
  [/^(s|south|sud|sur)$/, 'S'],
  [/^(e|east|est|este|ost)$/, 'E'],
  [/^(w|west|ouest|ovest|oeste)$/, 'W'],
  [/^o$/, 'O'],
];
const LABELS: [RegExp, Axis][] = [
  [/^(lat|latitud(e|ine)?|breite(ngrad)?)$/, 'lat'],
  [/^(lon|lng|long|longitud(e|ine)?|lange(ngrad)?)$/, 'lon'],
];
const UNITS = ['°', "'", '"'];
const PIECE = /[-+]? ?\.?\d(?:[\d.]|,(?=[-+]?\d)[-+]?)*|\p{L}+\.?|\S/gu;
/** With no N or S beside it, the `e` of `4.5e1` is not east. */
const EXPONENT = /^[^ns]*\de[-+]?\d[^ns]*$/i;
const NUMBER = /^[-+]?(\d+\.?\d*|\.\d+)$/;

function tidy(text: string): string {
  return text
    .replace(/"(\p{L}{3,})"|\.\s*$/gu, '$1')
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘´`]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .normalize('NFKC')
    .replace(/[−‐‑‒–—]/g, '-')
    .replace(/\p{Cf}|[()[\]{}:=]|\bgps\b/giu, ' ');
}

/** The numbers in a run such as `45,46`, `45.46,9.19` or `45,46,9,19`; null when its commas read two ways. */
function numbersIn(run: string): string[] | null {
  const parts = run.replace(' ', '').split(',');
  if (run.includes('.')) return parts;
  const signed = parts.findIndex((part, at) => at > 0 && /^[-+]/.test(part));
  const cut = signed > 0 ? signed : 2;
  if (signed < 0 && parts.length === 3) return null;
  return [parts.slice(0, cut), parts.slice(cut)]
    .filter((half) => half.length > 0)
    .map((half) => half.join('.'));
}

function wordToken(word: string): Token | null {
  const key = foldKey(word);
  const direction = DIRECTIONS.find(([pattern]) => pattern.test(key))?.[1];
  const axis = LABELS.find(([pattern]) => pattern.test(key))?.[1];
  if (direction) return { type: 'direction', direction };
  return axis ? { type: 'label', axis } : null;
}

export function tokenize(text: string): Token[] | PositionProblem {
  if (EXPONENT.test(text)) return 'notANumber';
  const tokens: Token[] = [];
  for (const match of tidy(text).match(PIECE) ?? []) {
    const piece = match.trim();
    const last = tokens[tokens.length - 1];
    if (/\d/.test(piece)) {
      const numbers = numbersIn(piece);
      if (!numbers) return 'ambiguousComma';
      for (const number of numbers) {
        if (!NUMBER.test(number)) return 'notANumber';
        if (tokens[tokens.length - 1] !== last) tokens.push({ type: 'separator' });
        tokens.push({ type: 'number', value: Math.abs(Number(number)), negative: number.startsWith('-') });
      }
    } else if (UNITS.includes(piece)) {
      if (last?.type !== 'number' || last.unit !== undefined) return 'notANumber';
      last.unit = UNITS.indexOf(piece);
    } else if (/[,;/|]/.test(piece)) {
      tokens.push({ type: 'separator' });
    } else {
      const token = wordToken(piece);
      if (!token) return 'notANumber';
      tokens.push(token);
    }
  }
  return tokens;
}
