import { groupBy } from '../collections';
import { wordSet } from '../text/smallWords';

/**
 * Words for kinds of street, folded. The words of a line count as the same, across languages too, since one
 * abbreviation serves several: `pl` is Platz, plaza, place and plac.
 */
const KINDS = `
  strasse str straat strada street st stra stras strass straa
  platz pl plaza place plac pza plza placa praca piazza pzza plein square sq namesti namestie nam ploshtad
  piazzale ple pzale
  gasse g
  weg wg
  steenweg stwg stw
  laan ln lane
  allee aleja aleje alee
  via v
  viale vle
  corso cso
  largo lgo
  localita loc
  contrada cda
  frazione fraz fz
  calle c cl carrer
  avenue av ave avenida avda avinguda avd
  carretera ctra crta cra
  camino cami cmno
  paseo pso passeig
  poligono pol pg polig
  rue r rua
  boulevard bd blvd boul bul bulevard bulevar bulevardul bld bdul
  route rte
  chemin ch
  road rd
  ulica ul ulice ulitsa vul vulitsya vulytsia utca
  trida tr
  prospekt prosp
  leoforos leof
  zi
  za
  ss statale
  sp provinciale prov
  sr regionale
`;

/** The kind of street that a folded word names, as the first word of its line. */
export const STREET_KINDS: ReadonlyMap<string, string> = new Map(
  KINDS.trim()
    .split('\n')
    .map((line) => line.trim().split(' '))
    .flatMap((words) => words.map((word): [string, string] => [word, words[0]])),
);

/** Pairs of words that stand for one. Folding has cut `V.le` and `S.S.` in two. */
export const WORD_PAIRS: ReadonlyMap<string, string> = new Map(
  `v le=viale, c so=corso, p za=piazza, p zza=piazza, p le=piazzale, l go=largo, c da=contrada, b dul=bdul,
  s s=ss, s p=sp, s r=sr, strada statale=ss, str statale=ss, strada provinciale=sp, str provinciale=sp,
  strada prov=sp, str prov=sp, prov le=sp, sp le=sp, strada regionale=sr, s n=sn, sn c=snc,
  pol ind=poligono, pol industrial=poligono, poligono ind=poligono, poligono industrial=poligono,
  z i=zi, zone industrielle=zi, zona industriale=zi, zona ind=zi,
  z a=za, zone artisanale=za, zone activites=za, zone activite=za`
    .split(/,\s+/)
    .map((pair) => pair.split('=') as [string, string]),
);

/** The kinds that German and Dutch join to the name, as in `Auhofstr.`, by last letter and the longest first. */
export const JOINED_KINDS = groupBy(
  'steenweg strasse strass straat allee gasse platz plein stras straa stwg stra laan str weg ln pl wg'.split(
    ' ',
  ),
  (kind) => kind[kind.length - 1],
);

/** What comes before the number of a numbered road. */
export const ROAD_LETTERS = /^(ss|sp|sr|ap|rn|dn|dk|[abdemn])$/;

/** A number before a month is part of a name, as in `Via 25 Aprile`. */
export const MONTHS = wordSet(`
  gennaio febbraio marzo aprile maggio giugno luglio agosto settembre ottobre novembre dicembre
  janvier fevrier mars avril mai juin juillet aout septembre octobre decembre
  enero febrero abril mayo junio julio septiembre octubre noviembre diciembre
  marz april juni juli oktober november maja maje kvetna rijna listopadu listopada
`);

/** A long street is named by its parts, as in `Via Emilia Est`. */
export const COMPASS_ENDING = /\s(?:nord|sud|est|ovest|norte|sur|este|oeste|ouest|north|south|east|west)$/i;
