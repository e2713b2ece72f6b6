import { expect, test } from '@jest/globals';
import { createExpression, featureFilter, validateStyleMin } from '@maplibre/maplibre-gl-style-spec';

import images from '../../../generated/map/images.json';
import metrics from '../../../generated/map/metrics.json';
import { station } from '../../../test/stations';
import { COUNTRY_CODES } from '../../domain/countries';
import { countryCurrency, priceCap } from '../../domain/currencies';
import { distanceKm } from '../../domain/geo';
import { LANGUAGES } from '../../domain/languages';
import { MAX_VIAS } from '../../domain/routing';
import { STATUSES } from '../../domain/station';
import { MAP_COLORS } from '../../theme/mapColors';
import { plainStyle } from './baseStyle';
import { circleFeatures, markFeatures, stationFeatures } from './features';
import { OVERLAY_IDS, overlayLayers, sourceOptions } from './overlays';
import { TAP_LAYERS } from './taps';

const LAYERS = overlayLayers(MAP_COLORS.light, 'chosen');
const ALL_LAYERS = Object.values(LAYERS).flat();

/** The images that MapLibre's own expression engine picks for a feature, in the order of the layers. */
function drawn(layers, { properties }, zoom = 12) {
  const feature = { type: 'Point', properties };
  const valueOf = (value) =>
    typeof value?.[0] === 'string' && Array.isArray(value)
      ? createExpression(value, 'test', { type: 'value' }).value.evaluate({ zoom }, feature)
      : value;
  return layers
    .filter(({ minzoom = 0, maxzoom = 24 }) => zoom >= minzoom && zoom < maxzoom)
    .filter(({ filter }) => featureFilter(filter, 'test').filter({ zoom }, feature))
    .map(({ layout, paint }) => {
      const image = valueOf(layout['icon-image']);
      expect(Object.keys(images)).toContain(image);
      return { image, x: valueOf(layout['icon-offset'])[0], opacity: valueOf(paint?.['icon-opacity']) ?? 1 };
    });
}

const featureOf = (fields, price = null) => stationFeatures(() => price)([station(fields)]).features[0];
const names = (icons) => icons.map(({ image }) => image);

/** Reads the images of one family from left to right. */
const read = (icons, family) =>
  names(icons.filter(({ image }) => image.startsWith(family)).sort((a, b) => a.x - b.x)).map((image) =>
    Number(image.slice(family.length)),
  );
const priceOn = (icons) => String.fromCharCode(...read(icons, 'char-'));

test.each(['light', 'dark'])('the %s style with every overlay follows the style specification', (scheme) => {
  const style = plainStyle(MAP_COLORS[scheme]);
  const layers = overlayLayers(MAP_COLORS[scheme], '');
  const data = { type: 'FeatureCollection', features: [] };
  const sources = OVERLAY_IDS.map((id) => [id, { type: 'geojson', data, ...sourceOptions(id) }]);
  const errors = validateStyleMin({
    ...style,
    sources: { ...style.sources, ...Object.fromEntries(sources) },
    layers: [
      ...style.layers,
      ...OVERLAY_IDS.flatMap((source) => layers[source].map((l) => ({ ...l, source }))),
    ],
  });
  expect(errors).toEqual([]);
});

test('layers use only properties that were read against the native bridges, and none needs glyphs', () => {
  // The specification allows more than the bridges do: Android throws on a number for icon-padding.
  const used = new Set(ALL_LAYERS.flatMap(({ layout, paint }) => Object.keys({ ...layout, ...paint })));
  expect([...used].sort().join(' ')).toBe(
    'fill-color fill-opacity icon-allow-overlap icon-ignore-placement icon-image icon-offset icon-opacity ' +
      'icon-size line-cap line-color line-join line-width',
  );
});

test('the layers that take taps exist', () => {
  expect(ALL_LAYERS.map(({ id }) => id)).toEqual(expect.arrayContaining(TAP_LAYERS));
});

test.each(STATUSES)('a %s station is a dot far out and a pin close in', (status) => {
  const feature = featureOf({ status });
  expect(names(drawn(LAYERS.stations, feature, 6))).toEqual([`dot-${status}`]);
  expect(names(drawn(LAYERS.stations, feature))).toEqual([`pin-${status}`]);
  expect(names(drawn(LAYERS.selected, feature, 3))).toEqual([`selected-${status}`]);
});

test('badges mark 24 hours and a promotion, and the selected station is not drawn twice', () => {
  const fields = { open24h: true, promotion: { en: 'Free coffee' } };
  expect(names(drawn(LAYERS.stations, featureOf(fields)))).toEqual([
    'pin-unknown',
    'badge-24h',
    'badge-promotion',
  ]);
  expect(drawn(LAYERS.stations, featureOf({ ...fields, id: 'chosen' }))).toEqual([]);
});

test.each([2, 9, 10, 105, 999, 1000, 33_017])('a cluster of %d shows its count', (count) => {
  const icons = drawn(LAYERS.stations, { properties: { point_count: count } });
  expect(icons[0].image).toBe(`cluster-${String(count).length}`);
  expect(read(icons, 'count-').join('')).toBe(String(count));
  expect(icons.reduce((sum, { x }) => sum + x, 0)).toBeCloseTo(0);
});

test.each(LANGUAGES)('in %s the highest price of every currency is spelled in full', (language) => {
  for (const currency of new Set(COUNTRY_CODES.map(countryCurrency))) {
    const options = { style: 'currency', currency, minimumFractionDigits: 3 };
    const text = new Intl.NumberFormat(language, options).format(priceCap(currency) - 0.111);
    expect(priceOn(drawn(LAYERS.stations, featureOf({}, { text, old: false })))).toBe(
      text.replace(/\s/g, ''),
    );
  }
});

test('the characters of a price stand side by side, around the middle of the pin', () => {
  const [, , ...characters] = drawn(LAYERS.stations, featureOf({}, { text: '111', old: false }));
  expect(characters.map(({ x }) => x)).toEqual(
    [-1, 0, 1].map((place) => expect.closeTo(place * metrics.advances['1'], 0.7)),
  );
});

test('an old price is greyed', () => {
  const [, tag, ...characters] = drawn(LAYERS.stations, featureOf({}, { text: '1,259 €', old: true }));
  expect(tag.image).toMatch(/^tag-old-/);
  expect(characters.map(({ opacity }) => opacity < 1)).toEqual(Array(6).fill(true));
});

test.each(['', '1.259 ¥', '1111111111111'])(
  'the price "%s" cannot be spelled, so its pin has no tag',
  (text) => {
    expect(names(drawn(LAYERS.stations, featureOf({}, { text, old: false })))).toEqual(['pin-unknown']);
  },
);

test('the marks are the centre, the numbered stops and the device', () => {
  const at = { lat: 45, lon: 9 };
  const marks = (props) => markFeatures(props).features.flatMap((each) => names(drawn(LAYERS.marks, each)));
  const circle = { center: at, radiusKm: 25 };
  expect(
    marks({ circle, route: { stops: Array(MAX_VIAS + 2).fill(at) }, device: { lat: 46, lon: 9 } }).join(' '),
  ).toBe('centre stop-start stop-1 stop-2 stop-3 stop-4 stop-5 stop-end device');
  expect(marks({ circle, device: at })).toEqual(['device']);
});

test('the circle keeps its radius all the way round, also in the far north', () => {
  const center = { lat: 69.6, lon: 18.9 };
  const [ring] = circleFeatures({ center, radiusKm: 200 }).features[0].geometry.coordinates;
  expect(new Set(ring.map(([lon, lat]) => distanceKm(center, { lat, lon }).toFixed(3)))).toEqual(
    new Set(['200.000']),
  );
});
