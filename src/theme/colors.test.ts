import { expect, test } from '@jest/globals';

import { COLORS } from './colors';

function luminance(hex) {
  const [r, g, b] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((c) => (c <= 0.04045 ? c / 12.92 : ((c + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

function contrast(a, b) {
  const [dark, bright] = [luminance(a), luminance(b)].sort((x, y) => x - y);
  return (bright + 0.05) / (dark + 0.05);
}

test.each(['light', 'dark'])('%s text keeps 4.5:1 on every surface', (scheme) => {
  const pairs = ['ink', 'muted', 'accent', 'good', 'caution', 'bad'].flatMap((text) =>
    ['page', 'card', 'raised'].map((surface) => [text, surface]),
  );
  pairs.push(['on-accent', 'accent'], ['on-accent', 'good'], ['on-accent', 'bad'], ['on-accent', 'caution']);
  expect(pairs.filter(([a, b]) => contrast(COLORS[scheme][a], COLORS[scheme][b]) < 4.5)).toEqual([]);
});
