import { expect, test } from '@jest/globals';

import { assembleFiles, gpx } from '../fixtures';

const build = (xml, name = 'austria-fuel.gpx') => assembleFiles({ [`osm/${name}`]: xml });

test('tags wrapped over lines become fields', () => {
  const tags = `addr:city=Gmunden; addr:housenumber=4; addr:postcode=4810; addr:street=Erfundene
    Straße; fuel:biogas=yes; fuel:cng=only; name=Gas &amp; Co; brand=Marke; opening_hours=Mo-Fr 06:00-22:00, Sa
    06:00-12:00; payment:dkv=yes; payment:uta=no; payment:visa=yes; payment:mastercard=yes; id=way/7`;
  expect(build(gpx([47.92, 13.79, tags])).stations).toMatchObject([
    {
      id: 'osm-way-7',
      name: 'Gas & Co',
      operator: 'Marke',
      street: 'Erfundene Straße 4',
      postalCode: '4810',
      city: 'Gmunden',
      countryCode: 'AT',
      hasBiomethane: true,
      biomethanePercent: null,
      fuelCards: ['DKV'],
      paymentMethods: ['credit_card'],
      openingHours: { en: 'Mon–Fri 06:00–22:00\nSat 06:00–12:00\nSun closed' },
      updatedAt: '2026-08-01T12:00:00.000Z',
    },
  ]);
});

test('only public stations with the exact key count', () => {
  const others = [
    'fuel:cng=no',
    'removed:fuel:cng=yes',
    'fuel:cng+=yes',
    'fuel:lpg=yes',
    'access=private; fuel:cng=yes',
  ];
  const xml = gpx(
    ...[...others, 'fuel:cng=yes'].map((tags, i) => [48, 14 + i / 10, `${tags}; id=node/${i}`]),
  );
  expect(build(xml).stations.map(({ id }) => id)).toEqual(['osm-node-5']);
});

test('with no id and no name, the position gives the one and the closest town the other', () => {
  expect(build(gpx([49.7475, 13.3776, 'fuel:cng=yes']), 'czech-republic-fuel.gpx').stations).toMatchObject([
    { id: 'osm-49.7475_13.3776', name: 'CNG Pilsen', countryCode: 'CZ', city: '', nearTown: 'Pilsen' },
  ]);
});

test('a problem has its true line, although the waypoints before it were skipped', () => {
  const { problems } = build(
    gpx([48, 14, 'a=b;\nc=d;\ne=f'], [0, 0, 'fuel:cng=yes'], [48, 14, 'fuel:cng=yes']),
  );
  expect(problems).toEqual([
    'stations/osm/austria-fuel.gpx:7: the position 0, 0 is outside Europe; the waypoint is left out',
  ]);
});

test('a cut file, a web page and an unknown country stop the build', () => {
  const xml = gpx([48, 14, 'fuel:cng=yes'], [48, 15, 'fuel:lpg=yes']);
  expect(() => build(xml.slice(0, -7))).toThrow('is not a whole GPX file');
  expect(() => build('<html>Not found</html>')).toThrow('it starts with <html>');
  expect(() => build(xml, 'export.gpx')).toThrow('is not named after a country');
});
