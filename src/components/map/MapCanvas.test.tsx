import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { nativeMap } from '../../../test/phone/maplibre';
import { station } from '../../../test/stations';
import { MAPTILER_CREDIT, useMapStyle } from '../../hooks/useMapStyle';
import { MapCanvas } from './MapCanvas';

jest.mock('@maplibre/maplibre-react-native', () => jest.requireActual('../../../test/phone/maplibre'));
jest.mock('../../hooks/useMapStyle', () => ({
  MAPTILER_CREDIT: { text: '© MapTiler', url: 'about:blank' },
  useMapStyle: jest.fn(),
}));

const TILED = JSON.stringify({
  version: 8,
  center: [0, 0],
  sources: { tiles: { type: 'vector', url: 'stand-in' } },
  layers: [
    { id: 'Background', type: 'background' },
    { id: 'Road', type: 'line', source: 'tiles', 'source-layer': 'roads' },
  ],
});
const MILAN = { lat: 45.46, lon: 9.19 };
const ROME = { lat: 41.9, lon: 12.5 };

let props;
const update = (changes = {}) => screen.rerender(<MapCanvas {...Object.assign(props, changes)} />);
const layOut = (width, height) =>
  fireEvent(screen.getByTestId('map-frame'), 'layout', { nativeEvent: { layout: { width, height } } });
const emit = (name, nativeEvent) => act(async () => screen.getByTestId('map').props[name]({ nativeEvent }));
const styleLayers = () => JSON.parse(screen.getByTestId('map').props.mapStyle).layers.map(({ id }) => id);
const source = (id) => screen.UNSAFE_getAllByType('MLRNGeoJSONSource').find((each) => each.props.id === id);
const tapMilan = () => emit('onPress', { lngLat: [MILAN.lon, MILAN.lat], point: [100, 200] });
const found = (properties) => [
  { geometry: { type: 'Point', coordinates: [MILAN.lon, MILAN.lat] }, properties },
];

function mount() {
  render(<MapCanvas {...props} />);
  layOut(390, 800);
}

async function open() {
  mount();
  await emit('onDidFinishLoadingStyle');
  nativeMap.jumpTo.mockClear();
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  useMapStyle.mockReturnValue({ style: null, offline: false });
  props = {
    label: 'Map',
    stations: [station({ id: 'A', status: 'broken' })],
    priceOf: jest.fn(() => null),
    camera: { center: MILAN, zoom: 12 },
    onStationPress: jest.fn(),
    onPress: jest.fn(),
    onLongPress: jest.fn(),
    onMoved: jest.fn(),
  };
});
afterEach(() => void jest.useRealTimers());

test('stations are clustered over a style that names no address', async () => {
  await open();
  expect(screen.getByTestId('map').props.mapStyle).not.toMatch(/:\/\/|glyphs|sprite/);
  expect(source('stations').props.cluster).toBe(true);
  expect(JSON.parse(source('stations').props.data).features[0].properties).toEqual({
    id: 'A',
    status: 'broken',
  });
  const slots = new Set(screen.UNSAFE_getAllByType('MLRNLayer').map((layer) => layer.props.beforeId));
  expect(styleLayers()).toEqual(['plain-water', 'plain-land', 'plain-borders', ...slots]);
  expect(screen.queryByRole('link')).toBeNull();
});

test('an unrelated render leaves every source alone', async () => {
  props.circle = { center: MILAN, radiusKm: 25 };
  await open();
  const before = [source('stations').props, source('circle').props];
  update({ label: 'Karte', circle: { ...props.circle }, covered: { top: 0, bottom: 90 } });
  expect(source('stations').props).toBe(before[0]);
  expect(source('circle').props).toBe(before[1]);
  expect(props.priceOf).toHaveBeenCalledTimes(1);

  update({ stations: [] });
  expect(JSON.parse(source('stations').props.data).features).toEqual([]);
});

test("MapTiler's style follows the plain one only once that has loaded, and brings its credit", async () => {
  useMapStyle.mockReturnValue({ style: TILED, offline: false });
  props.covered = { top: 0, bottom: 120 };
  mount();
  expect(styleLayers()).toContain('plain-land');
  await emit('onDidFinishLoadingStyle');
  expect(styleLayers().slice(0, 3)).toEqual(['Background', 'Road', 'slot-circle']);
  expect(JSON.parse(screen.getByTestId('map').props.mapStyle).center).toBeUndefined();
  expect(screen.getByRole('link', { name: MAPTILER_CREDIT.text })).toHaveStyle({ bottom: 120 });
});

test('offline, the outlines lie under the cached tiles', async () => {
  useMapStyle.mockReturnValue({ style: TILED, offline: true });
  await open();
  expect(styleLayers().slice(0, 5)).toEqual([
    'Background',
    'plain-water',
    'plain-land',
    'plain-borders',
    'Road',
  ]);
});

test('a style that fails to load gives way to the plain one', async () => {
  useMapStyle.mockReturnValue({ style: TILED, offline: false });
  await open();
  await emit('onDidFailLoadingMap');
  await emit('onDidFinishLoadingStyle');
  expect(styleLayers()).not.toContain('Road');
  expect(screen.queryByRole('link')).toBeNull();
});

test('a tap on a pin, a tap on nothing and a long press are told apart', async () => {
  await open();
  nativeMap.queryRenderedFeatures.mockResolvedValueOnce(found({ id: 'A' }));
  await tapMilan();
  expect(props.onStationPress.mock.calls).toEqual([['A']]);
  expect(props.onPress).not.toHaveBeenCalled();
  await tapMilan();
  expect(props.onPress.mock.calls).toEqual([[MILAN]]);
  await emit('onLongPress', { lngLat: [ROME.lon, ROME.lat] });
  expect(props.onLongPress.mock.calls).toEqual([[ROME]]);
});

test("a tap on a cluster zooms until it splits, which counts as the driver's move", async () => {
  await open();
  nativeMap.queryRenderedFeatures.mockResolvedValueOnce(found({ cluster_id: 42 }));
  nativeMap.getClusterExpansionZoom.mockResolvedValueOnce(15);
  await tapMilan();
  expect(nativeMap.getClusterExpansionZoom).toHaveBeenCalledWith(42);
  expect(nativeMap.flyTo.mock.calls[0][0].zoom).toBe(15.5);
  await emit('onRegionDidChange', { center: [9, 45], zoom: 15.5, userInteraction: false });
  expect(props.onMoved.mock.calls[0][0]).toMatchObject({ zoom: 15.5, byUser: true });
});

test("each new request moves the map, and one without a zoom keeps the driver's", async () => {
  await open();
  await emit('onRegionDidChange', { center: [9, 45], zoom: 7, userInteraction: true });
  update({ camera: { center: ROME } });
  update();
  update({ camera: { center: ROME } });
  expect(nativeMap.flyTo.mock.calls.map(([{ zoom, center }]) => [zoom, center[0]])).toEqual([
    [7, ROME.lon],
    [7, ROME.lon],
  ]);
});

test('the camera follows a sheet that opens with the request, but not a later one', async () => {
  await open();
  update({ camera: { center: ROME } });
  update({ covered: { top: 0, bottom: 300 } });
  expect(nativeMap.flyTo.mock.calls[1][0].center[1]).toBeLessThan(ROME.lat);
  jest.advanceTimersByTime(1000);
  update({ covered: { top: 0, bottom: 0 } });
  expect(nativeMap.flyTo).toHaveBeenCalledTimes(2);
});

test('a request to a hidden map waits until it shows', async () => {
  await open();
  layOut(0, 0);
  update({ camera: { center: ROME, zoom: 9 } });
  jest.advanceTimersByTime(5000);
  expect(nativeMap.jumpTo).not.toHaveBeenCalled();
  layOut(390, 800);
  expect(nativeMap.jumpTo.mock.calls).toEqual([[{ center: [ROME.lon, expect.closeTo(ROME.lat)], zoom: 9 }]]);
  expect(nativeMap.flyTo).not.toHaveBeenCalled();
});
