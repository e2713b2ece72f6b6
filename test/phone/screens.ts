import { setTimeout as pause } from 'node:timers/promises';

import { afterEach, beforeEach, expect, jest } from '@jest/globals';

import { newProcess, until, wait } from './app';
import { applyStyles } from './styles';

// The testing library is loaded anew with each launch, inside a test, where it could not add its hooks.
process.env.RNTL_SKIP_AUTO_CLEANUP = 'true';

// With an empty cache, the first launch compiles every library.
jest.setTimeout(300_000);

/** The drawer's library says this at each launch. */
const KNOWN_WARNING = /^InteractionManager has been deprecated/;
const LIST_LAYOUT = '@shopify/flash-list/dist/recyclerview/utils/measureLayout';
const box = (width, height) => () => ({ x: 0, y: 0, width, height });

jest.doMock('../../global.css', () => ({}));
jest.doMock('@maplibre/maplibre-react-native', () => jest.requireActual('./maplibre'));
jest.doMock('react-native-worklets', () => jest.requireActual('react-native-worklets/lib/module/mock'));
jest.doMock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));
jest.doMock(LIST_LAYOUT, () => ({
  ...jest.requireActual(LIST_LAYOUT),
  measureParentSize: box(400, 900),
  measureFirstChildLayout: box(400, 900),
  measureItemLayout: box(400, 100),
}));

let close = () => {};
let complaints;

beforeEach(() => {
  complaints = [];
  for (const level of ['log', 'warn', 'error'])
    jest.spyOn(console, level).mockImplementation((...parts) => complaints.push(parts.join(' ')));
});
afterEach(() => {
  close();
  expect(complaints.filter((text) => !KNOWN_WARNING.test(text))).toEqual([]);
});

/** Launches the whole app at a path, and waits for its stations. Any earlier launch is killed. */
export async function openApp(initialUrl = '/') {
  close();
  newProcess();
  applyStyles();
  const library = jest.requireActual('expo-router/testing-library');
  const { act, fireEvent, renderRouter, within } = library;
  const { launchStore } = jest.requireActual('../../src/store/launch');
  const screen = renderRouter('./app', { initialUrl });
  close = () => {
    close = () => {};
    screen.unmount();
  };

  /** Lets the app work for a moment. Everything that a test waits for must happen inside `act`. */
  const step = (action = () => {}) =>
    act(async () => {
      action();
      await pause(5);
      await wait(20);
    });
  const eventually = (condition) => until(condition, step);
  const fire = async (element, event, ...values) => {
    fireEvent(element, event, ...values);
    await step();
  };
  await eventually(() => launchStore.getState().storage === 'ready');

  return {
    ...screen,
    within,
    step,
    eventually,
    fire,
    tap: (name, role = 'button') => fire(screen.getByRole(role, { name }), 'press'),
    type: (label, text) => fire(screen.getByLabelText(label), 'changeText', text),
  };
}
