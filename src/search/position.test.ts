import { describe, expect, it } from '@jest/globals';
import fc from 'fast-check';

import { mayHoldPosition } from './coordinates/mayHoldPosition';
import { readPosition, readPositionFields } from './position';

function expectPoint(reading, lat, lon) {
  expect(reading).toMatchObject({
    ok: true,
    point: { lat: expect.closeTo(lat, 3), lon: expect.closeTo(lon, 3) },
  });
}

const MILAN = [
  ...['45.4642, 9.19', '45.4642,9.19', '45.4642 9.19', '45,4642 9,19', '45,4642; 9,19', '45,4642, 9,19'],
  ...['45,4642,9,19', '45.4642\t9.19\n', '(45.4642, 9.19)', '+45.4642 +9.19', '45.4642/9.19', '45,4642 9.19'],
  ...['45.4642° N, 9.19° E', 'N 45.4642 E 9.19', 'N45.4642 E9.19', '9.19E 45.4642N', '45,4642° N 9,19° O'],
  ...[
    'lat: 45.4642, lon: 9.19',
    'lng=9.19 lat=45.4642',
    'Breite 45,4642 Länge 9,19',
    '\u202a45.4642, 9.19\u202c',
  ],
  ...['{"lat": 45.4642, "lng": 9.19}', '45.4642°, 9.19°', '45.4642, 9.19.'],
  ...[
    `45°27'51"N 9°11'24"E`,
    '45° 27′ 51″ N, 9° 11′ 24″ E',
    `45º27’51’’N 9º11’24’’E`,
    `45°27'51,1" 9°11'24,0"`,
  ],
  ...['N 45° 27.852 E 009° 11.400', '45 27 51 N 9 11 24 E', `N45°27.852', E9°11.4'`],
  ...['geo:45.4642,9.19?z=12', 'GEO:45.4642,9.19,120;u=35', 'geo:0,0?q=45.4642,9.19(Duomo)'],
  'https://www.google.com/maps/@45.4642,9.19,15z',
  'https://www.google.com/maps/place/Duomo/@45.1,9.0,12z/data=!3m1!4b1!8m2!3d45.4642!4d9.19!16s',
  'https://www.google.com/maps/search/?api=1&query=45.4642%2C9.19',
  'https://www.google.com/maps/search/45.4642,+9.19?entry=tts',
  'https://www.google.com/maps/dir/44.1,11.2/45.4642,9.19/@45.0,10.0,9z',
  'https://www.google.com/maps/dir/?api=1&origin=44.1,11.2&destination=45.4642,9.19',
  'Look: maps.google.com/?q=loc:45.4642,9.19 ',
  'https://maps.apple.com/?ll=45.4642,9.19&q=Duomo',
  'https://maps.apple.com/place?coordinate=45.4642,9.19&name=Via%20Roma%201',
  'https://www.openstreetmap.org/#map=15/45.4642/9.19',
  'https://www.openstreetmap.org/?mlat=45.4642&mlon=9.19#map=5/45/9',
  'https://waze.com/ul?ll=45.4642%2C9.19&navigate=yes',
  'https://www.waze.com/live-map/directions?to=ll.45.4642%2C9.19',
  'https://www.bing.com/maps?cp=45.4642~9.19&lvl=11',
  'https://mapy.cz/zakladni?x=9.19&y=45.4642&z=12',
  'https://yandex.com/maps/?ll=9.19%2C45.4642&z=10',
];

describe('a position', () => {
  it.each(MILAN)('is read from %j, also when pasted into either field', (text) => {
    expectPoint(readPosition(text), 45.4642, 9.19);
    expectPoint(readPositionFields(text, ''), 45.4642, 9.19);
    expectPoint(readPositionFields('12', text), 45.4642, 9.19);
  });

  it.each([
    ...['38.7223° N, 9.1393° W', '38.7223 −9.1393', '38.7223,-9.1393', '38,7223,-9,1393', '38.7223 –9.1393'],
    ...['38.7223N 9.1393 Oeste', `38°43'20"N 9°08'21"W`, `38°43'20" -9°08'21"`, '38.7223 N -9.1393 W'],
  ])('is west in %s', (text) => expectPoint(readPosition(text), 38.7223, -9.1393));

  it('keeps decimals as decimals, and the sign of less than a degree', () => {
    expectPoint(readPosition('47.14, 9.52'), 47.14, 9.52);
    expectPoint(readPosition(`51°30' -0°30'`), 51.5, -0.5);
  });

  it('reads O as west only where that alone is in Europe', () => {
    expectPoint(readPosition('40,42 N 3,7 O'), 40.42, -3.7);
  });

  it('offers the swapped point only when just that one is in Europe', () => {
    expect(readPosition('9.19, 45.46')).toEqual({
      ok: true,
      point: { lat: 9.19, lon: 45.46 },
      swapped: { lat: 45.46, lon: 9.19 },
    });
    for (const text of ['45.46, 9.19', '41.7, 44.8', '40.7, -74'])
      expect(readPosition(text).swapped).toBeNull();
  });

  it.each([
    [' ', 'empty'],
    ['95, 9', 'latitudeRange'],
    ['45, 190', 'longitudeRange'],
    ['45,9', 'ambiguousComma'],
    ['45,46,9', 'ambiguousComma'],
    ['abc', 'notANumber'],
    ['45.4.6, 9', 'notANumber'],
    ['1e1, 9', 'notANumber'],
    ['45.46', 'missingLongitude'],
    ['9.19 E', 'missingLatitude'],
    [`45°61' 9°11'`, 'minutesRange'],
    ['45 27 9 11', 'tooManyNumbers'],
    ['45 N 9 S', 'conflictingDirections'],
    ['-45 N 9 E', 'conflictingDirections'],
    ['48.1 N 1.7 O', 'conflictingDirections'],
    ['https://maps.app.goo.gl/AbC123', 'linkWithoutCoordinates'],
    ['geo:0,0?q=Via+Roma+1', 'linkWithoutCoordinates'],
    ['https://maps.apple.com/?q=12,14+Via+Roma', 'linkWithoutCoordinates'],
    ['1'.repeat(10_000), 'tooLong'],
  ])('names the cause in case %#', (text, problem) => {
    expect(readPosition(text)).toEqual({ ok: false, problem });
  });

  it('is read back from any decimals, with a point or a comma', () => {
    const degrees = (limit) => fc.integer({ min: -limit * 1e4, max: limit * 1e4 }).map((n) => n / 1e4);
    const property = fc.property(degrees(90), degrees(180), fc.constantFrom('.', ','), (lat, lon, mark) => {
      const [a, b] = [lat, lon].map((n) => n.toFixed(4).replace('.', mark));
      expectPoint(readPosition(`${a} ${b}`), lat, lon);
      expectPoint(readPositionFields(a, b), lat, lon);
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('the two fields', () => {
  it('take a decimal comma, and degrees with minutes', () => {
    expectPoint(readPositionFields('45,9', '9'), 45.9, 9);
    expectPoint(readPositionFields('45 30', `9°15' W`), 45.5, -9.25);
  });

  it.each([
    ['', '', 'empty'],
    ['45,9', '', 'missingLongitude'],
    ['', '9', 'missingLatitude'],
    ['45', 'x', 'notANumber'],
    ['95', '9', 'latitudeRange'],
  ])('%j and %j are refused as %s', (lat, lon, problem) => {
    expect(readPositionFields(lat, lon)).toEqual({ ok: false, problem });
  });
});

describe('text in another field', () => {
  it.each([
    ...MILAN,
    ...['45.5 9.2', '45,5', '45.4642, 9.19 Milano', '45º27', 'N45 27 51', '45:27:51N 9:11:24E', '45N 9E'],
    ...['lat 45 lon 9', 'maps.app.goo.gl/abc', 'www.example.org/place', '8FQFF57R+MR', 'F57R+MR Milano'],
  ])('may hold a position in %j', (text) => expect(mayHoldPosition(text)).toBe(true));

  it.each([
    ...['Este', 'Sur', 'St. Wendel', 'Praha 4', '40024 Castel San Pietro', 'via emilia 12, modena'],
    ...['01067', '040 01', '00-120', '1234-567', 'E-28001', 'S-111 20', '1234 NE', 'E1 6AN', 'A12 C3D4'],
  ])('holds none in %j', (text) => expect(mayHoldPosition(text)).toBe(false));
});
