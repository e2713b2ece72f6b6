import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { beforeEach, describe, expect, jest, test } from '@jest/globals';
import { Platform, StyleSheet } from 'react-native';

import { COLORS } from '../../src/theme/colors';
import { bundledTowns, encodePlaces } from '../../tools/places/placeFiles';
import { AT } from '../gazetteer';
import { hours, station } from '../stations';
import { install } from './app';
import { relayedBackend } from './backend';
import { bringToFront, connect, phone } from './phone';
import { openApp } from './screens';
import { compiledStyles } from './styles';

const STATIONS = [
  station({ id: 'far', name: 'Metano Nord', city: 'Monza', lat: 45.58, lon: 9.27 }),
  station({
    id: 'near',
    name: 'Metano (Centro)',
    street: 'Via Prova 1',
    city: 'Milano',
    lat: 45.47,
    lon: 9.2,
    phone: '+39 02 0000 0000',
    openingHours: { en: 'Weekdays only', fr: 'En semaine seulement' },
    prices: [{ amount: 1.259 }],
  }),
  station({ id: 'away', name: 'Metano Emilia', city: 'Bologna', ...AT.bologna }),
];
const PLACE_FILES = encodePlaces(
  bundledTowns().filter(({ population }) => population > 1_000_000),
  [],
);
const NAVIGATE = 'Navigate to Metano (Centro)';
const IOS = Platform.OS === 'ios';

const backend = relayedBackend();

async function installApp(options) {
  await install(STATIONS, options);
  for (const [name, bytes] of Object.entries(PLACE_FILES))
    writeFileSync(path.join(phone.bundle, name), bytes);
}

beforeEach(() => installApp());

const listed = (app) => app.queryAllByTestId('name').map((name) => name.props.children);
const styleOf = (element) => StyleSheet.flatten(element.props.style);

test('the first launch, offline, lists the stations near the driver', async () => {
  phone.location.fix = AT.milano;
  const app = await openApp();
  expect(app.getByText('Offline – data from 1 Jan 2027')).toBeTruthy();
  await app.tap('Near me');
  expect(listed(app)).toEqual(['Metano (Centro)', 'Metano Nord']);
  expect(app.getByRole('heading', { name: '2 stations within 25 km' })).toBeTruthy();
});

test('hours follow the device into a time zone that `Date` has not heard of', async () => {
  const deviceClock = jest.spyOn(Date.prototype, 'toLocaleTimeString').mockReturnValue('19:30');
  await install([{ ...STATIONS[1], hoursStructured: hours('08:00', '20:00') }]);
  phone.location.fix = AT.milano;
  const app = await openApp('/filters');
  await app.tap('Open now', 'checkbox');
  await app.step(() => jest.requireActual('expo-router').router.navigate('/'));
  await app.tap('Near me');
  expect(app.getByText('Open · closes 20:00')).toBeTruthy();

  deviceClock.mockReturnValue('20:30');
  await app.step(bringToFront);
  expect(listed(app)).toEqual([]);
  deviceClock.mockRestore();
});

test('with location denied, a city by its foreign name leads to a station', async () => {
  phone.location.answer = 'denied';
  const app = await openApp();
  await app.tap('Near me');
  expect(app.getByRole('heading', { name: 'Location access is off' })).toBeTruthy();
  await app.tap('Open phone settings');
  expect(phone.opened).toEqual(['app-settings:']);
  await app.tap('Search manually');
  await app.type('City', 'mailand');
  await app.eventually(() => listed(app).length > 0);
  expect(listed(app)[0]).toBe('Metano (Centro)');
  await app.tap(/^Metano \(Centro\)/);
  expect(app.getPathname()).toBe('/station/near');
  expect(app.getByText('Via Prova 1, Milano, Italy')).toBeTruthy();
  await app.tap('Close');
  expect(app.getByLabelText('City').props.value).toBe('mailand');
});

test("the platform's picker changes the search mode", async () => {
  const app = await openApp('/search');
  if (IOS) await app.tap('Search by: City');
  const picker = app.UNSAFE_getByType(IOS ? 'RNCPicker' : 'RNCAndroidDropdownPicker');
  const chosen = picker.props.items.findIndex(({ label }) => label === 'Position');
  const nativeEvent = { position: chosen, newIndex: chosen, newValue: picker.props.items[chosen].value };
  await app.step(() => picker.props[IOS ? 'onChange' : 'onSelect']({ nativeEvent }));
  if (IOS) await app.tap('Done');
  await app.type('Latitude', '44,49');
  await app.type('Longitude', '11,34');
  expect(listed(app)).toEqual(['Metano Emilia']);
});

test('a tap on the number dials it, and a tablet says that it cannot', async () => {
  const app = await openApp('/station/near');
  await app.tap('Call +39 02 0000 0000');
  expect(phone.opened).toEqual(['tel:+390200000000']);
  phone.schemes = [];
  await app.tap('Call +39 02 0000 0000');
  expect(app.getByText('This device cannot make calls.')).toBeTruthy();
});

describe('Navigate', () => {
  const APPLE = 'https://maps.apple.com/?daddr=45.47,9.2&dirflg=d';
  const DEFAULT = IOS ? APPLE : 'geo:45.47,9.2?q=45.47,9.2(Metano%20%28Centro%29)';

  test("opens the platform's map app, and gives the position when there is none", async () => {
    const app = await openApp('/station/near');
    await app.tap(NAVIGATE);
    expect(phone.opened).toEqual([DEFAULT]);
    phone.schemes = [];
    await app.tap(NAVIGATE);
    expect(app.getByText(/enter this position in your car: 45.47, 9.2/)).toBeTruthy();
  });

  test('first warns that a sample station is invented', async () => {
    await installApp({ sample: true });
    const app = await openApp('/station/near');
    await app.tap(NAVIGATE);
    expect(app.getByRole('heading', { name: 'This station is invented' })).toBeTruthy();
    expect(phone.opened).toEqual([]);
    await app.tap('Navigate anyway');
    expect(phone.opened).toEqual([DEFAULT]);
    expect(app.queryByText('This station is invented')).toBeNull();
  });

  if (IOS) {
    test('offers the installed apps, and remembers the choice until that app is removed', async () => {
      const offers = [];
      async function navigate(app, choice) {
        jest.requireActual('react-native').ActionSheetIOS.showActionSheetWithOptions = (
          { options },
          answer,
        ) => {
          offers.push(options);
          answer(options.indexOf(choice));
        };
        await app.tap(NAVIGATE);
      }
      phone.schemes = ['https', 'waze', 'osmandmaps'];
      const first = await openApp('/station/near');
      await navigate(first, 'Cancel');
      await navigate(first, 'Waze');
      const app = await openApp('/station/near');
      await navigate(app);
      phone.schemes = ['https', 'osmandmaps'];
      await navigate(app, 'Apple Maps');

      const all = ['Apple Maps', 'Waze', 'OsmAnd', 'Cancel'];
      expect(offers).toEqual([all, all, ['Apple Maps', 'OsmAnd', 'Cancel']]);
      const waze = 'waze://?ll=45.47,9.2&navigate=yes';
      expect(phone.opened).toEqual([waze, waze, APPLE]);
    });
  }
});

test('a report is checked, queued offline, and sent on reconnect', async () => {
  await backend.site.publish(STATIONS);
  const app = await openApp('/station/near');
  await app.tap('Report price/status');
  await app.tap('Send report');
  expect(app.getByRole('alert', { name: 'Enter a price or choose a status.' })).toBeTruthy();
  await app.type('Price per kg (EUR)', '1,25');
  await app.tap('Send report');
  expect(app.getByText(/^Your report is queued/)).toBeTruthy();
  await app.step(() => connect('CELLULAR'));
  await app.eventually(() => app.queryByText(/^Your report was sent/));
  expect(await backend.site.exported()).toMatchObject([
    { stationId: 'near', gasType: 'CNG_H', price: '1.25' },
  ]);
});

test("the phone's language is used until another is chosen, which then stays", async () => {
  phone.locales = [{ languageCode: 'de', regionCode: 'AT' }];
  const first = await openApp('/settings');
  expect(first.getByRole('heading', { name: 'Einstellungen' })).toBeTruthy();
  await first.tap('Français', 'radio');
  expect(first.getByRole('heading', { name: 'Langue' })).toBeTruthy();
  const app = await openApp('/station/near');
  expect(app.getByText('En semaine seulement')).toBeTruthy();
  expect(app.getByText(/^1,259\s€/)).toBeTruthy();
});

describe('NativeWind', () => {
  test('can express every class name on the phone', () => {
    const dropped = Object.entries(compiledStyles.rules)
      // Tailwind takes plain words of the code, such as `filter`, for class names.
      .filter(([name]) => name.includes('-'))
      .flatMap(([name, { warnings = [] }]) => warnings.map(({ property }) => `${name}: ${property}`))
      // Browsers' prefixes do no harm, and `auto` is the basis that a phone's views have anyway.
      .filter((entry) => !/: -|^flex-auto/.test(entry));
    expect(dropped).toEqual([]);
  });

  test("gives a button the theme's colour, its size and a pressed look", async () => {
    const app = await openApp();
    const button = () => app.getByRole('button', { name: 'Near me' });
    expect(styleOf(button())).toMatchObject({
      backgroundColor: COLORS.light.accent,
      minHeight: 48,
      borderRadius: 24,
    });
    await app.fire(button(), 'pressIn');
    expect(styleOf(button()).opacity).toBeCloseTo(0.6);
  });

  test('styles the views that avoid the keyboard, in a screen and in a dialog', async () => {
    phone.schemes = [];
    const app = await openApp('/station/near');
    await app.tap(NAVIGATE);
    await app.step(() => jest.requireActual('expo-router').router.navigate('/report/near'));
    const { KeyboardAvoidingView } = jest.requireActual('react-native');
    const styles = app
      .UNSAFE_getAllByType(KeyboardAvoidingView)
      .map((view) => styleOf(view.find(({ type }) => type === 'View')));
    expect(styles).toMatchObject(
      [COLORS.light.scrim, COLORS.light.page].map((backgroundColor) => ({ flexGrow: 1, backgroundColor })),
    );
  });
});
