import { beforeAll, describe, expect, it } from '@jest/globals';

import { AT, foundIds, gazetteerOf } from '../../../test/gazetteer';
import { station } from '../../../test/stations';
import { createFinder } from '../finder';
import { streetName } from './streetName';

const TOWNS = {
  Wien: ['AT', AT.wien],
  Milano: ['IT', AT.milano],
  Modena: ['IT', AT.modena],
  Bologna: ['IT', AT.bologna],
  Madrid: ['ES', AT.madrid],
  Paris: ['FR', AT.paris],
  Praha: ['CZ', AT.praha],
  София: ['BG', AT.sofia],
  Utrecht: ['NL', { lat: 52.09, lon: 5.12 }],
  Warszawa: ['PL', { lat: 52.23, lon: 21.01 }],
  London: ['GB', { lat: 51.51, lon: -0.13 }],
  Αθήνα: ['GR', { lat: 37.98, lon: 23.73 }],
};

/** A stored street, its town, and what a driver may type for it. */
const STREETS = [
  [
    'Auhofstraße 12',
    'Wien',
    'Auhofstrasse; Auhofstr.; Auhof Str; auhof-straße 3; Auhofstra; auhof; Auhofstr. 12 Wien; Vienna Auhofstr',
  ],
  ['Triester Str. 4a', 'Wien', 'Triesterstraße; Triester Strasse; triesterstr'],
  ['Karl-Marx-Straße 1', 'Wien', 'karl marx str; Karlmarxstrasse; Marx Karl'],
  ['Mühlgasse 2', 'Wien', 'Muehlgasse; muhlg.; Mühl G.'],
  ['Muehlenweg 2', 'Wien', 'Mühlenweg; Mühlen Weg'],
  ['Lindenplatz', 'Wien', 'Lindenpl.; Linden Pl'],
  ['Am Hafen 3', 'Wien', 'am hafen; hafen'],
  ['Viale Europa 7', 'Modena', 'V.le Europa; vle europa; Viale Europa 99'],
  ['Via Europa 7', 'Milano', 'V. Europa; via europa; europa mailand'],
  [
    'Via Emilia 300',
    'Modena',
    'via emilia 12, modena; modena via emilia; emilia modena; Via Emilia 12, 41121 Modena (MO), Italia; via emilia mod; via modena emilia',
  ],
  ['Via Emilia 12', 'Bologna', 'via emilia bologna; Bologne, V. Emilia'],
  ['Via Modena 1', 'Bologna', 'via modena; via modena bologna; bologna via modena'],
  ['Via Bologna 1', 'Modena', 'via bologna modena'],
  ['Via Modena 2', 'Modena', 'via modena, modena'],
  ['C.so G. Garibaldi 5', 'Milano', 'Corso Garibaldi; corso giuseppe garibaldi; garibaldi'],
  ['Piazza San Carlo', 'Milano', 'P.za S. Carlo; p.zza s carlo; piazza sancarlo'],
  ['Largo Augusto snc', 'Milano', 'L.go Augusto'],
  ['Località Tre Ponti', 'Milano', 'Loc. Tre Ponti; treponti'],
  ['Trieste 44', 'Milano', 'via trieste'],
  ['Via XXV Aprile 9', 'Milano', 'via 25 aprile; via xxv aprile 3'],
  ['Via 11 Aprile 9', 'Milano', 'via XI aprile'],
  ['Strada Provinciale n. 9 Km. 11', 'Modena', 'SP9; S.P. 9; provinciale 9'],
  ['Calle Rivas, 8', 'Madrid', 'C/ Rivas; c/rivas 8; Cl Rivas'],
  ['Avenida de Andalucía, 11', 'Madrid', 'Avda. Andalucia; Av andalucia'],
  ['Carretera de Toledo km 5', 'Madrid', 'Ctra. Toledo; ctra de toledo'],
  ['Plaza Mayor', 'Madrid', 'Pza. Mayor; Pl Mayor'],
  ['Polígono Industrial Las Eras, s/n', 'Madrid', 'Pol. Ind. Las Eras; poligono eras'],
  ['Carretera N-340 km 2', 'Madrid', 'N340; n 340; ctra N-340'],
  ['12 Avenue de la Gare', 'Paris', 'Av. de la Gare; av gare; 3 avenue de la gare paris'],
  ['Rue du Vieux-Sextier', 'Paris', 'Sextier; R. du Vieux Sextier; vieuxsextier'],
  ['Boulevard Saint-Michel', 'Paris', 'Bd St Michel; bd saint michel'],
  ["Route d'Orléans", 'Paris', 'Rte d’Orleans; rte orleans'],
  ['Chemin des Vignes', 'Paris', 'Ch. des Vignes'],
  ['Zone Industrielle Nord', 'Paris', 'ZI Nord; Z.I. Nord'],
  ["Zone d'Activités des Pins", 'Paris', 'ZA des Pins'],
  ['Kerkstraat 1', 'Utrecht', 'Kerkstr; kerk straat'],
  ['Beukenlaan 1', 'Utrecht', 'Beukenln'],
  ['Zandweg 1', 'Utrecht', 'Zandwg'],
  ['Gentsesteenweg 1', 'Utrecht', 'Gentse stwg; Gentsestwg'],
  ['Vídeňská 12/3', 'Praha', 'ul. Videnska; videnska prag'],
  ['třída Míru 2', 'Praha', 'tř. Míru'],
  ['náměstí Republiky 1', 'Praha', 'nám. Republiky'],
  ['Aleje Jerozolimskie 5', 'Warszawa', 'al. Jerozolimskie'],
  ['ul. Łódzka 5', 'Warszawa', 'ulica lodzka; Lodzka, Warschau'],
  ['plac Bankowy', 'Warszawa', 'pl. Bankowy'],
  ['221B Baker Street', 'London', 'Baker St; baker st london'],
  ['St John’s Road', 'London', 'Saint Johns Rd; st john rd'],
  ['Park Ave', 'London', 'Park Avenue'],
  ['бул. Цариградско шосе 7', 'София', 'цариградско шосе; Tsarigradsko, Sofia; булевард Цариградско'],
  ['Λεωφόρος Κηφισίας 3', 'Αθήνα', 'κηφισιας; Kifisias Athen; Λεωφ. Κηφισίας'],
  ['S.S.16 km 383+924', 'Bologna', 'ss16 bologna'],
  ['Strada Statale 16 Adriatica', 'Modena', 'adriatica; SS 16 Adriatica'],
  ['16 Adriatica Nord, Km. 2', 'Milano', 'statale 16 milano'],
  ['SS 160', 'Milano', 'ss160'],
  ['Via Flaminia Est 1', 'Modena', 'via flaminia est'],
  ['Via Flaminia Ovest 1', 'Modena', 'flaminia ovest modena'],
];
const idOf = (street, city) => `${street}, ${city}`;

let finder;
beforeAll(async () => {
  const stations = STREETS.map(([street, city]) => {
    const [countryCode, point] = TOWNS[city];
    return station({ id: idOf(street, city), street, city, countryCode, ...point });
  });
  finder = createFinder(stations, await gazetteerOf({ population: 50_000 }));
});

describe('street search', () => {
  it.each(
    STREETS.flatMap(([street, city, texts]) => texts.split('; ').map((text) => [text, idOf(street, city)])),
  )('%s is %s', (text, id) => {
    expect(foundIds(finder, 'street', text)).toEqual([id]);
    expect(finder.suggest('street', text)[0].corrected).toBeUndefined();
  });

  it.each(['SS16', 'S.S. 16', 'Statale 16', 'strada statale n. 16'])('%s is the whole road', (text) => {
    expect(foundIds(finder, 'street', text)).toEqual([
      '16 Adriatica Nord, Km. 2, Milano',
      'S.S.16 km 383+924, Bologna',
      'Strada Statale 16 Adriatica, Modena',
    ]);
  });

  it('joins the ends of a long street', () => {
    expect(foundIds(finder, 'street', 'via flaminia modena')).toHaveLength(2);
  });

  it.each([
    ['Auhfostrasse', 'Auhofstraße'],
    ['Auhofstrsse', 'Auhofstraße'],
    ['Ruhofstr.', 'Auhofstraße'],
    ['via emlia modena', 'Via Emilia'],
    ['via emilia mdoena', 'Via Emilia'],
  ])('corrects %s', (text, label) => {
    expect(finder.suggest('street', text)[0]).toMatchObject({ label, corrected: true });
  });

  it.each(['SS17', 'ss1', 'Bahnhofstraße'])('does not pass another street off as %s', (text) => {
    expect(finder.suggest('street', text)).toEqual([]);
  });

  it.each([
    ['Hauptstraße 5, Dresden', 'Dresden'],
    ['hauptstr 5 dresden', 'Dresden'],
    ['Hauptstraße Dresden', 'Dresden'],
    ['Dresden, Hauptstraße 5', 'Dresden'],
    ['Dresden Hauptstraße', 'Dresden'],
    ['Hauptstraße 5, Dresd', 'Dresden'],
    ['Hauptstraße 5, Drseden', 'Dresden'],
    ['Unter den Linden 1, Berlin, Deutschland', 'Berlin'],
    ['Kaiserstraße 3, Frankfurt am Main', 'Frankfurt am Main'],
    ['via emilia wien', 'Wien'],
    ['via emilia, wien', 'Wien'],
    ['Via Ignota 12/a Modena (MO)', 'Modena'],
    ['Via Ignota 1200 Modena', 'Modena'],
    ['milano via ignota', 'Milano'],
    ['12 rue de Rivoli Paris', 'Paris'],
    ['10 Downing Street, London', 'London'],
  ])('gives the town of %s, where no station is in that street', (text, label) => {
    expect(finder.suggest('street', text)[0]).toMatchObject({ kind: 'city', label, insteadOfStreet: true });
  });

  it.each([
    'Via Ugo da Carpi',
    'Via Ignota 12 bis',
    'Via Ignota 1200',
    'Essen Straße',
    'Lincoln Memorial Road',
  ])('reads no town into %s', (text) => {
    expect(finder.suggest('street', text)).toEqual([]);
  });

  it('puts a corrected street of the named town before the town', () => {
    const kinds = finder.suggest('street', 'via emlia, modena').map(({ kind, label }) => `${kind} ${label}`);
    expect(kinds.slice(0, 2)).toEqual(['street Via Emilia', 'city Modena']);
  });

  it('puts the near street first, whatever the house number, and names its town', () => {
    const towns = finder.suggest('street', 'via emilia 12', { near: AT.modena }).map((found) => found.detail);
    expect(towns).toEqual(['Modena', 'Bologna']);
  });
});

describe('a postal code in an address', () => {
  const stations = [
    station({ id: 'modena', street: 'Via Emilia 1', postalCode: '41121', city: 'Modena', ...AT.modena }),
    station({ id: 'milano', street: 'Via Emilia 1', postalCode: '20153', city: 'Milano', ...AT.milano }),
  ];
  const own = createFinder(stations, null);

  it('chooses among streets of one name', () => {
    expect(foundIds(own, 'street', 'Via Emilia 5, 41123', { near: AT.milano })).toEqual(['modena']);
  });

  it.each(['Via Ignota 5, 41121', 'Via Ignota 5, 41121 Modena'])('stands in for the street in %s', (text) => {
    expect(own.suggest('street', text)[0]).toMatchObject({
      kind: 'postal',
      label: '41121',
      insteadOfStreet: true,
    });
  });
});

it('reads an initial as the first name that it starts', () => {
  const streets = ['Via Garibaldi Montale 2', 'Via Giuseppe Garibaldi 1'];
  const own = createFinder(
    streets.map((street) => station({ id: street, street })),
    null,
  );
  expect(foundIds(own, 'street', 'via G. Garibaldi')).toEqual([streets[1]]);
});

it.each([
  ['Auhofstraße 12-14', 'Auhofstraße'],
  ['Hauptstr.5', 'Hauptstr.'],
  ['Via 25 Aprile 211', 'Via 25 Aprile'],
  ['Via Roma n. 7', 'Via Roma'],
  ['12 bis, rue du 8 Mai', 'rue du 8 Mai'],
  ['Straße des 17. Juni 100', 'Straße des 17. Juni'],
  ['Via Emilia SS 9, Km. 3', 'Via Emilia SS 9'],
  ['Calle Rivas, s/n', 'Calle Rivas'],
])('the name in %s is %s', (street, name) => {
  expect(streetName(street)).toBe(name);
});
