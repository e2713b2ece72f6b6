const wordSet = (words: string): Set<string> => new Set(words.split(' '));

/** Words that stay small inside a name, by the countries that use them. */
const PARTICLES = Object.entries({
  'IT SM VA':
    'a e ed d di da in con per su al alla alle all ai agli del dello della delle dell dei degli dal dalla sul sulla sull nel nella nell',
  'ES AD': 'a y i d de del dels en',
  'FR LU MC': 'à d de du des en et sur sous aux au lès',
  'DE AT LI': 'am an der den dem im in bei ob und vor zum zur auf',
  'BE CH': 'de du des sur am an der im bei und van aan op',
  NL: 'aan de den der het in op van',
  PT: 'e de da do das dos',
  'CZ SK PL': 'nad pod na u',
  'GB IE': 'of on upon and the',
}).map(([countries, words]) => ({ countries, words: wordSet(words) }));

/** Articles stay small only after a particle: "Avenida de la Barca", but "La Spezia". */
const ARTICLES = wordSet('l la le les las los el');
/** Acronyms that have a vowel. Words with none are taken for acronyms anyway. */
const ACRONYMS = wordSet(
  'ADS API CIS EKO EME EPR EVF EVH HAM IDS INA MOL OKQ OMV ONO SAS SAU SPA UTA WOG AVIA AVIN DATS DISA EMSI OKKO ОККО АГНКС',
);
/** Words that the rules would take for acronyms or Roman numerals. */
const PLAIN_WORDS = wordSet(
  'KM ST STR DR PO RE CA DE NE DI DA EX IL LO LA LE EL AL EN IN AM AN IM UL AV RD PL CL CR BD',
);
/** The ends of contractions such as F.lli, C.da, V.le, C.so, P.zza and Loc.tà. */
const CONTRACTION_ENDS = wordSet('lli da le so za zza go re tà');
const ROMAN_NUMERAL = /^X{0,3}(IX|IV|V?I{0,3})$/;
const GRAVE_ACCENT = '\u0300';

function isAcronym(upper: string): boolean {
  if (PLAIN_WORDS.has(upper)) return false;
  if (upper.length <= 2 || ACRONYMS.has(upper) || ROMAN_NUMERAL.test(upper)) return true;
  return /^[B-DF-HJ-NP-TV-XZ]+$/.test(upper) || /^[^\p{Script=Latin}]{3,4}$/u.test(upper);
}

/** Italian typed without accents ends a word with an apostrophe: FORLI' is Forlì. */
function restoreAccents(text: string): string {
  return text
    .replace(/(?<!(?:^|\s)['’])(?<!\p{L})(\p{L}{2,}[aeiou]|(?<=\.)ta)['’`](?!\p{L})/giu, `$1${GRAVE_ACCENT}`)
    .normalize('NFC');
}

/** Rewrites each word that is all in one case as it is usually written in the country. */
export function titleCase(text: string, countryCode: string): string {
  const particles = PARTICLES.find(({ countries }) => countries.includes(countryCode))?.words;
  const source = countryCode === 'IT' ? restoreAccents(text) : text;
  let afterParticle = false;

  return source.replace(/[\p{L}\d]+/gu, (word: string, index: number) => {
    const lower = countryCode === 'TR' ? word.toLocaleLowerCase('tr') : word.toLowerCase();
    const upper = word.toUpperCase();
    const [before, after] = [source.slice(0, index), source.slice(index + word.length)];
    const betweenWords =
      word.length > 1
        ? /[\p{L}\d][.'’")]?[ -]$/u.test(before) && /^[ '’-] ?\p{L}/u.test(after)
        : /\p{L}\.? $/u.test(before) && /^[ '’] ?(?!km)\p{L}/iu.test(after);
    afterParticle =
      betweenWords &&
      (particles?.has(lower) ||
        (afterParticle && ARTICLES.has(lower)) ||
        (/^[dn]e$/.test(lower) && /^['’]/.test(after)));

    if (word.replaceAll('ß', 'SS') !== upper && word !== lower) return word;
    if (afterParticle) return lower;
    if (/\d/.test(word))
      return word.replace(/^km(?=\d)|\p{L}{5,}/giu, (part) => titleCase(part, countryCode));
    if (/\p{L}\.$/u.test(before) && CONTRACTION_ENDS.has(lower) && !after.startsWith('.')) return lower;
    if (lower === 's' && /\p{L}['’]$/u.test(before)) return lower;
    if (word === lower && /^(km|dir|n|bis)$/.test(word)) return word;
    return isAcronym(upper) ? upper : upper[0] + lower.slice(1);
  });
}

/** As titleCase, for a town: its name holds no acronym, and Italy writes "Santa Maria la Fossa". */
export function townCase(text: string, countryCode: string): string {
  const name = titleCase(text, countryCode).replace(/\p{Lu}{2,}/gu, (word) =>
    ROMAN_NUMERAL.test(word) ? word : word[0] + word.slice(1).toLowerCase(),
  );
  return countryCode === 'IT' ? name.replaceAll(' La ', ' la ') : name;
}

/** Tidies text that is all in capitals. Text in mixed case is taken to be as its author wants it. */
export function tidyCapitals(text: string, countryCode: string, recase = titleCase): string {
  return /[^\P{Ll}ßªº]/u.test(text.replace(/\bkm\b/gi, '')) ? text : recase(text, countryCode);
}
