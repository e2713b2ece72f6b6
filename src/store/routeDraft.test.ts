import { beforeEach, expect, jest, test } from '@jest/globals';

import { addStop, clearDraft, draftStore, setStop } from './routeDraft';

jest.mock('expo-location', () => ({}));

const stop = (lon) => ({ label: `${lon}`, lat: 45, lon });
const vias = () => draftStore.getState().vias.map(({ lon }) => lon);

beforeEach(() => {
  clearDraft();
  setStop('start', stop(0));
  addStop(stop(10));
});

test('the first added stop is the destination, and later ones go where they add the least distance', () => {
  for (const lon of [7, 2, 5, 2, 10]) expect(addStop(stop(lon))).toBe(true);
  expect(draftStore.getState().destination).toEqual(stop(10));
  expect(vias()).toEqual([2, 5, 7]);
});

test('a sixth via is refused until one is removed', () => {
  expect([1, 2, 3, 4, 5, 6].map((lon) => addStop(stop(lon)))).toEqual([true, true, true, true, true, false]);
  setStop(1, null);
  addStop(stop(6));
  expect(vias()).toEqual([1, 3, 4, 5, 6]);
});
