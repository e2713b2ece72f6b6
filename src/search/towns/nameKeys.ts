import { foldWords, spellings } from '../text/fold';
import { CONNECTIVES, LOCATIVES, SAINTS } from '../text/smallWords';

/** How a key relates to its town. The flags combine; a key with none spells a main name in full. */
export const OTHER_NAME = 1;
export const LOOSE = 2;
export const INNER = 4;
/** An other name that is also the main name of a sizeable town. */
export const CONTESTED = 8;

const ANY_SAINT = '$';

/** Joins words with every form of "saint" made alike, and with no connective between the first and the last. */
function looseKey(words: readonly string[]): string {
  const last = words.length - 1;
  let key = '';
  for (let i = 0; i <= last; i++) {
    if (i < last && SAINTS.has(words[i])) key += ANY_SAINT;
    else if (i === 0 || i === last || !CONNECTIVES.has(words[i])) key += words[i];
  }
  return key;
}

/** The keys for a whole name, or for typed text, each with its flags. The plain spelling comes first. */
export function wholeKeys(name: string): Map<string, number> {
  const keys = new Map<string, number>();
  for (const spelling of spellings(name)) {
    const words = foldWords(spelling);
    if (words.length === 0) continue;
    keys.set(words.join(''), 0);
    const loose = looseKey(words);
    if (!keys.has(loose)) keys.set(loose, LOOSE);
  }
  return keys;
}

/** The shorter names within a name: each half of `Biel/Bienne`, `Halle` of `Halle (Saale)`, `Frankfurt`. */
export function shortNames(name: string): string[] {
  const halves = name.replace(/[(,].*/, '').split(/\/| - /);
  const words = foldWords(name);
  const locative = words.findIndex((word, i) => i > 0 && i < words.length - 1 && LOCATIVES.has(word));
  return locative < 0 ? halves : [...halves, words.slice(0, locative).join(' ')];
}

/** Every key under which a main name is found: whole, by a shorter name, and from each of its later words. */
export function allKeys(name: string): Map<string, number> {
  const keys = wholeKeys(name);
  const add = (key: string, flags: number): unknown => keys.has(key) || keys.set(key, flags);
  for (const short of shortNames(name)) {
    if (short !== name) for (const key of wholeKeys(short).keys()) add(key, LOOSE);
  }
  for (const spelling of spellings(name)) {
    const words = foldWords(spelling);
    for (let i = 1; i < words.length; i++) {
      if (words[i].length > 2 && !CONNECTIVES.has(words[i])) add(words.slice(i).join(''), INNER);
    }
  }
  return keys;
}
