import { expect, test } from '@jest/globals';

import { tidyFields } from './fields';

const tidy = (country, fields) => tidyFields({ fields, where: { file: 'f' } }, country, () => {});

test.each([
  ['IT', 'Autostrada A14 Bologna-Taranto, Km. 20+70, dir. NORD', 'A14', 'Nord', 20.07],
  ['IT', 'A8-A9 Milano-Laghi, Km. 7,5, milano', 'A8;A9', 'Milano', 7.5],
  ['IT', 'Autostrada A1 Dir. Roma Sud, Km. 3.250, dir. Dir. Sud', 'A1', 'Sud', 3.25],
  ['IT', 'R.A. 11 KM. 2', 'RA11', undefined, 2],
  ['IT', 'Grande Raccordo Anulare', 'A90', undefined, undefined],
  ['IT', 'RACC. FIRENZE-SIENA KM 9+500', 'RA3', undefined, 9.5],
  ['ES', 'AUTOVIA A-7 KM. 52,5', 'A7', undefined, 52.5],
  ['ES', 'CALLE A2, 40', 'A2', undefined, undefined],
  ['ES', 'AUTOPISTA AP7 PK44', 'AP-7', undefined, 44],
  ['ES', 'AUTOVIA M40, SENTIDO NORTE', 'M-40', 'Norte', undefined],
  ['DE', 'Rasthof Beispiel BAB 7 Richtung Kassel', 'A7', 'Kassel', undefined],
  ['DE', 'An der A 27', 'A27', undefined, undefined],
  ['DE', 'Autobahn A3/A4', 'A3;A4', undefined, undefined],
  ['CZ', 'D1, km 111', 'D1', undefined, 111],
  ['UA', 'траса М-06, км 21', 'M6', undefined, 21],
  ['GR', 'Α1', 'A1', undefined, undefined],
  ['SE', 'E6 Exempelmotet', 'E6', undefined, undefined],
])('%s: %s is on a motorway', (country, street, ...expected) => {
  const { motorway, motorwayDirection, motorwayKm } = tidy(country, { street });
  expect([motorway, motorwayDirection, motorwayKm]).toEqual(expected);
});

test.each([
  ['IT', { street: 'Via Esempio 12/A 4' }],
  ['IT', { street: 'Via Esempio 12 A1' }],
  ['IT', { street: 'Statale 16 Km 3, Lotto A2' }],
  ['IT', { street: 'Strada Statale 64 E 66' }],
  ['IT', { street: 'Statale 9 a 500 metri dal casello' }],
  ['IT', { name: 'A2A Energia Q8' }],
  ['DE', { street: 'Industriestraße A3' }],
  ['DE', { street: 'Hafenweg 5, Halle A3' }],
  ['DE', { street: 'Hafenweg, A3' }],
  ['ES', { street: 'Carretera N-340 Km. 4' }],
  ['ES', { street: 'Calle B 13' }],
  ['ES', { street: 'Calle C-4, 2' }],
  ['ES', { street: 'Carretera de Ejemplo, Nave C-4' }],
  ['GB', { street: 'Unit M1, Example Park' }],
  ['GB', { street: 'A40 Western Avenue' }],
  ['SE', { name: 'Exempel E85 och CNG' }],
  ['AT', { name: 'A1 Beispieldorf', operator: 'A1' }],
])('%s: %j is on none', (country, fields) => expect(tidy(country, fields).motorway).toBeUndefined());

test("a code in the name does not take another road's kilometre", () => {
  expect(tidy('IT', { name: 'Esempio A14', street: 'SS16 Km 5' })).toEqual({
    name: 'Esempio A14',
    street: 'SS16 Km 5',
    motorway: 'A14',
  });
});

test.each([
  ['DE', 'a 7', 'A7'],
  ['DE', 'BAB 7 | A-39', 'A7;A39'],
  ['ES', 'A-7, AP7; m 40', 'A7;AP-7;M-40'],
  ['GB', 'A1(M)', 'A1(M)'],
])('%s: the motorway column %s', (country, motorway, stored) =>
  expect(tidy(country, { motorway }).motorway).toBe(stored),
);

test.each([
  [
    'DE',
    { street: 'Musterweg 5, D-01067 Dresden' },
    { street: 'Musterweg 5', postalCode: '01067', city: 'Dresden' },
  ],
  [
    'AT',
    { street: 'Musterweg 5, 4810 Gmunden' },
    { street: 'Musterweg 5', postalCode: '4810', city: 'Gmunden' },
  ],
  ['AT', { street: 'Musterweg 1234' }, { street: 'Musterweg 1234' }],
  ['IT', { street: 'Statale 1 Km 40940' }, { street: 'Statale 1 Km 40940' }],
  ['DE', { postalCode: '1067' }, { postalCode: '01067' }],
  ['IT', { postalCode: '60' }, { postalCode: '00060' }],
  ['NL', { postalCode: '1234 ab' }, { postalCode: '1234 AB' }],
  ['IT', { street: 'VIA VIALE ESEMPIO S.N.C.' }, { street: 'Viale Esempio' }],
  ['ES', { street: 'CALLE FLORES (DE LAS), S/N' }, { street: 'Calle de las Flores' }],
  ['ES', { city: 'Roda (La)' }, { city: 'La Roda' }],
])('%s: the address %j', (country, fields, expected) => expect(tidy(country, fields)).toEqual(expected));
