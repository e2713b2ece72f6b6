import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';

const styleNamed = (id) => JSON.stringify({ version: 8, sources: {}, layers: [{ id, type: 'background' }] });
const answer = (body, ok = true) => ({ ok, text: async () => body });

const mockStorage = new Map();
jest.mock('expo-network', () => ({}));
jest.mock('@react-native-async-storage/async-storage', () => ({
  getItem: async (key) => mockStorage.get(key) ?? null,
  setItem: async (key, value) => void mockStorage.set(key, value),
}));

let close = () => {};

/** Starts the app afresh: only storage is left from the launch before. */
async function launch({ key = 'test-key', online = true, scheme = 'light' } = {}) {
  close();
  jest.resetModules();
  jest.doMock('../api/settings', () => ({ MAPTILER_KEY: key }));
  const { act, renderHook } = jest.requireActual('@testing-library/react-native/pure');
  const { networkStore } = jest.requireActual('../store/network');
  const { useMapStyle } = jest.requireActual('./useMapStyle');
  networkStore.setState({ online });
  const { result, unmount } = renderHook(() => [useMapStyle(scheme), useMapStyle(scheme)]);
  close = unmount;
  const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
  await wait(0);
  return {
    style: () => result.current[0].style,
    wait,
    connect: () => act(async () => networkStore.setState({ online: true })),
  };
}

beforeEach(() => {
  jest.useFakeTimers();
  mockStorage.clear();
  global.fetch = jest.fn(async () => answer(styleNamed('first')));
});
afterEach(() => {
  close();
  jest.useRealTimers();
});

test('with no key nothing is requested', async () => {
  const app = await launch({ key: null });
  await app.wait(120_000);
  expect(app.style()).toBeNull();
  expect(fetch).not.toHaveBeenCalled();
});

test('two maps fetch the style of their scheme once', async () => {
  const app = await launch({ scheme: 'dark' });
  await app.wait(120_000);
  expect(app.style()).toBe(styleNamed('first'));
  expect(fetch.mock.calls.map(([url]) => url)).toEqual([
    'https://api.maptiler.com/maps/streets-v2-dark/style.json?key=test-key',
  ]);
});

test('the kept style serves offline, and is renewed when the connection returns', async () => {
  await launch();
  fetch.mockClear().mockResolvedValue(answer(styleNamed('second')));
  const app = await launch({ online: false });
  expect(app.style()).toBe(styleNamed('first'));
  expect(fetch).not.toHaveBeenCalled();
  await app.connect();
  expect(app.style()).toBe(styleNamed('second'));
});

test('a style kept under another key is not used', async () => {
  await launch();
  expect((await launch({ key: 'new-key', online: false })).style()).toBeNull();
});

test.each([
  ['a refusal', async () => answer(styleNamed('error'), false)],
  ["a hotspot's sign-in page", async () => answer('<html>')],
  ['JSON that is no style', async () => answer('{"version":8}')],
  ['silence', (_, { signal }) => new Promise((_, reject) => signal.addEventListener('abort', reject))],
])('after %s there is no style, until the next try a minute later', async (_, failure) => {
  fetch.mockImplementationOnce(failure);
  const app = await launch();
  await app.wait(59_000);
  expect([app.style(), mockStorage.size]).toEqual([null, 0]);
  await app.wait(1000);
  expect(app.style()).toBe(styleNamed('first'));
});
