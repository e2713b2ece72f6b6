import { remembered } from '../../../src/domain/remembered';

/** The letters of motorway codes, where they are not just A. European routes (E) count everywhere. */
const LETTERS = Object.entries({
  'CZ SK': 'D|R',
  'GB IE HU UA BY MD': 'M',
  'AT PL': 'A|S',
  'IT SM': 'A|RA',
  GE: 'S',
  TR: 'O',
  'SE NO DK FI IS EE': 'E',
  ES: 'A|AP|AG|AS|B|BI|C|CA|CM|CV|EX|GC|GI|M|MA|R|RM|SE|TF|V|Z',
});

/** Motorways that addresses give by their official name alone. */
const NAMED_ROUTES: [country: string, name: RegExp, code: string][] = [
  ['IT', /grande raccordo anulare|\bG\.R\.A\b/i, 'A90'],
  ['IT', /autostrada (del sole|milano\W+napoli)/i, 'A1'],
  ['IT', /autostrada (del brennero|brennero\W+modena)/i, 'A22'],
  ['IT', /\bracc.*(salerno\W+avellino|avellino\W+salerno)/i, 'RA2'],
  ['IT', /\bracc.*(siena\W+firenze|firenze\W+siena)/i, 'RA3'],
  ['IT', /\bracc.*(perugia\W+bettolle|bettolle\W+perugia)/i, 'RA6'],
  ['IT', /\btang(\.|enziale) ovest (di )?catania/i, 'RA15'],
  ['ES', /autov[ií]a del mediterr[aá]neo/i, 'A7'],
];

/** Words which show that a text is about a main road. */
const ROAD_WORDS =
  /autostra[dß]|autobahn(?!s)|\bBAB\b|autopista|autov[ií]a|autoroute|auto-?estrada|autópálya|autocesta|avtocesta|snelweg|motorway|motorv[eä]|d[aá]lnic|diaľnic|raccord|tangenz|complanare|carretera|\bctra\b|statale|rast(st|hof|pl|anl)|autohof|services?\b|servi[zcç]i?o|\baire\b|\bexit\b|junction|ausfahrt|uscita|salida|sortie|richtung|\bdir\b|\bkm|км|а\/д|трас|автомагистр|αυτοκινητ/iu;
/** Words after which a code is the road itself: "An der A7". */
const LEADS_TO_ROAD = /(^|, ?|\b(an der|aan de|langs de) )$/i;
/** "Calle A-2" is the motorway, but "Calle C-4" and "Calle A 2" are streets of an industrial estate. */
const STREET_TYPE_AND_CODE = /^(calle|via|strada) AP?-?\d+$/i;
/** After these comes a unit's number, or the rest of a house number. */
const LEADS_TO_UNIT =
  /(\d ?[,/-]? ?|\/|\b(unit|units|block|blok|bloque|blocco|building|bldg|gate|plot|lot|lotto|interno|int|scala|edificio|capannone|palazzina|isola|settore|sector|zona|zone|nave|parcela|manzana|local|puerta|portal|halle?|hala|haus|gebäude|tor|top|stiege|bus|bât|bâtiment|box|nr|no|n)\.? )$/iu;
/** Fuels and a fuel card that look like European routes. */
const NOT_ROUTES = ['E5', 'E10', 'E85', 'E100'];
const LATIN_TWINS: Record<string, string> = { Α: 'A', А: 'A', Μ: 'M', М: 'M', Ε: 'E', Е: 'E' };

function withLatinLetters(text: string): string {
  return text.replace(/(?<!\p{L})[ΑАΜМΕЕ](?=[ -]?\d)/gu, (letter) => LATIN_TWINS[letter]);
}

/** The one stored spelling: joined, except for Spain's prefixes other than A. */
function spell(letters: string, number: string, countryCode: string): string {
  const prefix = letters.toUpperCase().replace(/\./g, '').replace('BAB', 'A');
  const hyphen = countryCode === 'ES' && prefix !== 'A' && prefix !== 'E' ? '-' : '';
  return `${prefix}${hyphen}${Number(number)}`;
}

const codePattern = remembered((countryCode: string): RegExp => {
  const letters = LETTERS.find(([countries]) => countries.includes(countryCode))?.[1] ?? 'A';
  return new RegExp(
    `(?<![\\p{L}\\d])(?<!\\b\\p{L}\\.)(${letters.replace('RA', 'R\\.?A\\.?')}|BAB|E)([ -]?)(\\d{1,3})(?![\\p{L}\\d]|[.,+]\\d| (?:m|mt|metri|metros)\\b)`,
    'giu',
  );
});

/**
 * The motorway codes in a street or a station's name. In a street, "A3" is a house number unless it comes
 * first or the text speaks of a road. A code with a space in it always needs that support, since A and E are words.
 */
export function findMotorwayCodes(original: string, kind: 'street' | 'name', countryCode: string): string[] {
  const text = withLatinLetters(original);
  const aboutRoad = ROAD_WORDS.test(text);
  const codes: string[] = [];
  let lastEnd = -Infinity;

  for (const match of text.matchAll(codePattern(countryCode))) {
    const [found, letters, gap, number] = match;
    const before = text.slice(0, match.index);
    const code = spell(letters, number, countryCode);
    const continuesList = match.index - lastEnd <= 3 && gap !== ' ';
    const afterKm = /\bkm\.? ?[\d.,+]+ ?$/i.test(before);
    const leads =
      STREET_TYPE_AND_CODE.test(before + found) ||
      (LEADS_TO_ROAD.test(before) && (kind === 'name' || !before.endsWith(', ') || aboutRoad));
    const afterRoadWord = ROAD_WORDS.test(before.trimEnd().split(' ').at(-1) ?? '');
    const supported =
      gap === ' '
        ? leads || afterRoadWord || letters === 'BAB'
        : leads || aboutRoad || (kind === 'name' && !NOT_ROUTES.includes(code));
    const isUnit = LEADS_TO_UNIT.test(before) && !afterKm && !/\b(exit|junction) \d+\W*$/i.test(before);
    if (Number(number) === 0 && countryCode !== 'HU' && countryCode !== 'CZ') continue;
    if (!continuesList && (!supported || isUnit)) continue;
    codes.push(code);
    lastEnd = match.index + found.length;
  }
  if (codes.length > 0 || kind === 'name') return codes;
  return NAMED_ROUTES.filter(([country, name]) => country === countryCode && name.test(text)).map(
    ([, , code]) => code,
  );
}

/** The codes in a cell that is meant to hold nothing else, so that any letters count. */
export function readMotorwayCodes(cell: string, countryCode: string): string[] {
  const found = withLatinLetters(cell).matchAll(
    /(?<![\p{L}\d])(?!km)((?:[A-Z]\.?){1,3})[ -]?(\d{1,4})([a-z]\b|\(M\))?/giu,
  );
  return [...found].map(([, letters, number, suffix = '']) => spell(letters, number, countryCode) + suffix);
}
