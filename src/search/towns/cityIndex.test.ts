import { beforeAll, describe, expect, it } from '@jest/globals';

import { AT, foundIds, gazetteerOf } from '../../../test/gazetteer';
import { station } from '../../../test/stations';
import { createFinder } from '../finder';

const at = (id, city, countryCode, point, more = {}) => station({ id, city, countryCode, ...point, ...more });
const STATIONS = [
  at('mi-1', 'Milano', 'IT', AT.milano),
  at('mi-2', 'MILANO (MI)', 'IT', { lat: 45.5, lon: 9.1 }),
  at('mi-3', 'Mailand', 'IT', { lat: 45.42, lon: 9.2 }),
  at('mu-1', 'Muenchen', 'DE', AT.muenchen),
  at('mu-2', 'Munich', 'DE', AT.muenchen),
  at('mu-3', 'München-Pasing', 'DE', { lat: 48.15, lon: 11.47 }),
  at('mu-4', 'Münhcen', 'DE', AT.muenchen),
  at('pr-1', 'Praha 4', 'CZ', { lat: 50.04, lon: 14.45 }),
  at('pr-2', 'Praha', 'CZ', AT.praha),
  at('so-1', 'гр. София', 'BG', AT.sofia),
  at('so-2', '', 'BG', { lat: 42.72, lon: 23.3 }, { nearTown: 'Sofia' }),
  at('far', '', 'BG', { lat: 42.9, lon: 23.3 }, { nearTown: 'Sofia' }),
  at('fo', "Forli'", 'IT', { lat: 44.22, lon: 12.04 }),
  at('bz', 'Bolzano/Bozen', 'IT', { lat: 46.49, lon: 11.34 }),
  at('rc', 'Reggio di Calabria', 'IT', { lat: 38.11, lon: 15.66 }),
  at('co', 'Coruña (A)', 'ES', { lat: 43.36, lon: -8.41 }),
  at('ff', 'Frankfurt a. M.', 'DE', { lat: 50.11, lon: 8.68 }),
  at('bn', 'Bad Neustadt', 'DE', { lat: 50.32, lon: 10.22 }),
  at('q-1', 'Quellenhausen', 'DE', AT.hannover),
  at('q-2', 'QUELLENHAUSEN', 'DE', { lat: 52.4, lon: 9.9 }),
  at('q-3', 'Quellenhausen', 'DE', { lat: 48.3, lon: 11.9 }),
];

let finder;
beforeAll(async () => {
  finder = createFinder(STATIONS, await gazetteerOf());
});

const suggest = (text, options) => finder.suggest('city', text, options);
const nameOf = (suggestion) => suggestion && (suggestion.detail || suggestion.label);
const cases = (table) =>
  Object.entries(table).flatMap(([name, texts]) => texts.split('; ').map((text) => [text, name]));

describe('a town is found first, with no correction', () => {
  it.each(
    cases({
      München:
        'munchen; muenchen; MÜNCHEN; Mu\u0308nchen; Munich; Monaco di Baviera; Múnich; Мюнхен;  münchen ',
      Milano:
        'Mailand; Milan; Milán; Mila; 20121 Milano; Milano (MI); Milano MI; Milano, Lombardia; Milano Centro',
      Plzeň: 'Plzen; Pilsen',
      Łódź: 'Lodz; ŁÓDŹ',
      Tromsø: 'Tromso; Tromsoe; Tromsö',
      Gießen: 'Giessen; GIESSEN',
      Đakovo: 'Dakovo; Djakovo',
      Diyarbakır: 'Diyarbakir; DİYARBAKIR',
      Sofia: 'София; Sofia; софия',
      Athína: 'Αθήνα; ΑΘΗΝΑ; αθηνα; Athen; Athènes; Atenas; Atene; Athens',
      Thessaloníki: 'Θεσσαλονίκη; Salonicco; Saloniki',
      Irákleion: 'Ηράκλειο; Heraklion',
      Šaľa: 'Šaľa',
      Brugge: 'Brügge; Bruges',
      'Gorzów Wielkopolski': 'Gorzów Wlkp.',
      Kyiv: 'Київ; Kiew; Киев',
      Lviv: 'Львів; Lemberg; Leopoli',
      Čačak: 'Чачак; Cacak',
      'Sankt Wendel': 'St. Wendel; St Wendel; Saint Wendel; St.Wendel',
      'San Giovanni in Persiceto':
        'S. Giovanni in Persiceto; S.Giovanni Persiceto; Persiceto; giovanni persic',
      'Saint-Étienne': 'St Etienne; st-etienne; saintetienne',
      "Sant'Antioco": "S. Antioco; Sant'Antioco; santantioco",
      Forlì: "Forli; Forlì; forli'; Forlí",
      'Bad Neustadt an der Saale': 'Bad Neustadt; Bad Neustadt a.d. Saale; Bad Neustadt/Saale',
      'Frankfurt am Main': 'Frankfurt; Frankfurt/Main; Frankfurt a. M.; Francfort; Frankfurt (M',
      'Frankfurt (Oder)': 'Frankfurt Oder; Frankfurt an der Oder',
      "Reggio nell'Emilia": 'Reggio Emilia; reggio nell’emilia',
      Köln: 'Koeln; Cologne; Colonia',
      Aachen: 'Aix-la-Chapelle; Aquisgrana; Aquisgrán',
      Wien: 'Vienna; Viena; Wien, Österreich; Wien 10; Wien 10. Bezirk; Wien XXI, AT',
      Genève: 'Genf; Ginevra; Ginebra; Geneva',
      Bolzano: 'Bozen; Bolzano/Bozen; Bozen - Bolzano',
      'Biel/Bienne': 'Biel; Bienne',
      'A Coruña': 'La Coruña; Coruna',
      Bruxelles: 'Brüssel; Brussel; Bruselas',
      Frosinone: 'Frosinone, FR',
      Valencia:
        'Valencia, ES; valencia es; Valencia, España; Valencia (Spanien); Valence, Espagne; Valencia, E',
      Paris: 'Paris 15e; Paris 1er',
      Ii: 'Ii, FI',
      Valence: 'Valence, FR; Valence France',
    }),
  )('%s is %s', (text, name) => {
    const [first] = suggest(text);
    expect(nameOf(first)).toBe(name);
    expect(first.corrected).toBeUndefined();
  });
});

describe('typos', () => {
  it.each(
    cases({
      Bologna: 'Bolgona; Vologna; Bollogna; Obologna; Oblogna; Bolgona, IT',
      Hamburg: 'Hmaburg; Hambrg; Gamburgg',
      Düsseldorf: 'Dusseldrof; Udsseldrof; Düsseldrof',
      Stuttgart: 'Stutgrat',

      'Le Mans': 'le mns; Le Mnas',
    }),
  )('%s is shown as a correction to %s', (text, name) => {
    const [first] = suggest(text);
    expect([nameOf(first), first.corrected]).toEqual([name, true]);
  });

  it.each([
    ['Ulx', 'Ulm'],
    ['Bxlognx', 'Bologna'],
    ['Stxttgxrx', 'Stuttgart'],
    ['Praha 5', 'Praha 4'],
  ])('%s is too far from %s', (text, name) => {
    expect(suggest(text).map((found) => found.label)).not.toContain(name);
  });
});

describe('ranking', () => {
  it('puts exact before prefix before inner word, whatever the size', () => {
    const labels = suggest('Ponte', { country: 'IT', limit: 200 }).map((found) => found.label);
    const classes = labels.map((label) => (label === 'Ponte' ? 0 : label.startsWith('Ponte') ? 1 : 2));
    expect(new Set(classes).size).toBe(3);
    expect(classes).toEqual([...classes].sort());
  });

  it('puts the near namesake first', () => {
    expect(nameOf(suggest('Frankfurt', { near: { lat: 52.3, lon: 14.3 } })[0])).toBe('Frankfurt (Oder)');
    expect(suggest('Brest', { near: { lat: 48.1, lon: -1.7 } })[0].countryCode).toBe('FR');
    expect(suggest('Brest', { near: { lat: 52.2, lon: 21 } })[0].countryCode).toBe('BY');
  });

  it("does not take a district's borrowed population, or an airport's code", () => {
    expect(suggest('Klein', { country: 'DE' })[0].label).not.toBe('Kleinzschocher');
    expect(suggest('Salamanca', { near: { lat: 40.6, lon: -4.7 } })[0].lon).toBeCloseTo(-5.66, 1);
    expect(suggest('MUC').map(nameOf)).not.toContain('München');
  });

  it('reads capitals after a name as its country', () => {
    expect(suggest('Bergen NO')[0].countryCode).toBe('NO');
  });

  it.each(['<b>%("x', 'b, qqqq', 'Ba (qqqq)'])('does not complete a letter or two cut from %s', (text) => {
    expect(suggest(text).filter(({ label }) => label.length > 2)).toEqual([]);
  });

  it('corrects part of a foreign name only when nothing else fits', () => {
    expect(suggest('Bolgona', { limit: 50 }).map(nameOf)).not.toContain('Bolton');
    expect(suggest('Kopnehag').map(nameOf)).toContain('København');
  });

  it('keeps to a country', () => {
    expect(new Set(suggest('Val', { country: 'fr' }).map((found) => found.countryCode))).toEqual(
      new Set(['FR']),
    );
    expect(suggest('Valencia, ES', { country: 'DE' })).toEqual([]);
  });
});

describe('what a suggestion shows', () => {
  it("is the town's own name when that fits the text too", () => {
    expect(suggest('Lodz').map(({ label }) => label)).toContain('Aleksandrów Łódzki');
  });

  it.each([
    ['muenchen', 'München', ''],
    ['Mailand', 'Mailand', 'Milano'],
    ['Пловд', 'Пловдив', 'Plovdiv'],
    ['Brüssel', 'Brüssel', 'Bruxelles'],
    ["forli'", 'Forlì', ''],
  ])('%s reads %s', (text, label, detail) => {
    expect(suggest(text)[0]).toMatchObject({ label, detail });
  });

  it.each(['Neustadt', 'Quellenhausen', 'Nowa Wieś', 'San Lorenzo'])(
    'tells apart the towns named %s',
    (text) => {
      const rows = suggest(text).map((s) => [s.label, s.detail, s.nearTown, s.countryCode].join());
      expect(rows.length).toBeGreaterThan(1);
      expect(new Set(rows).size).toBe(rows.length);
    },
  );
});

describe('a town and its stations are one suggestion', () => {
  it.each([
    ['Milan', 'mi-1 mi-2 mi-3'],
    ['München', 'mu-1 mu-2 mu-3 mu-4'],
    ['Prag', 'pr-1 pr-2'],
    ['Praha 4', 'pr-1 pr-2'],
    ['Sofia', 'so-1 so-2'],
    ['Forlì', 'fo'],
    ['Bolzano', 'bz'],
    ['Reggio Calabria', 'rc'],
    ['A Coruña', 'co'],
    ['Frankfurt am Main', 'ff'],
    ['Bad Neustadt an der Saale', 'bn'],
    ['quellenhausen', 'q-1 q-2'],
  ])('%s has %s', (text, ids) => {
    expect(foundIds(finder, 'city', text).join(' ')).toBe(ids);
    expect(suggest(text)[0].stationCount).toBe(ids.split(' ').length);
  });

  it("works from the stations' fields alone until the towns have loaded", () => {
    expect(foundIds(createFinder(STATIONS, null), 'city', 'quelenhausen', { near: AT.muenchen })).toEqual([
      'q-3',
    ]);
  });

  it('finds the stations of a recent search after the dataset has changed', () => {
    const [recent] = createFinder(
      STATIONS.filter(({ id }) => id === 'q-2'),
      null,
    ).suggest('city', 'Quellenhausen');
    expect(finder.search(recent).stations).toHaveLength(2);
  });
});
