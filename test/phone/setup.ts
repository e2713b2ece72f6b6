import { afterEach, jest } from '@jest/globals';
import { Platform } from 'react-native';

import { folderReader } from '../../tools/shared/bundleReader';
import { asyncStorage } from './native/asyncStorage';
import { cryptoModule } from './native/crypto';
import { fetchModule } from './native/fetch';
import { fileSystemModule } from './native/fileSystem';
import { linking } from './native/linking';
import { locationModule } from './native/location';
import { networkModule } from './native/network';
import { sqliteModule } from './native/sqlite';
import { bridged, listen, newPhone, phone } from './phone';

const { OS } = Platform;

/** Each library's own JavaScript runs; only its native half is replaced. */
const DEFAULT_EXPORTS = {
  '../../node_modules/expo-crypto/build/ExpoCrypto': cryptoModule,
  '../../node_modules/expo-file-system/src/ExpoFileSystem': fileSystemModule,
  '../../node_modules/expo-location/build/ExpoLocation': locationModule,
  '../../node_modules/expo-network/build/ExpoNetwork': networkModule,
  '../../node_modules/expo-sqlite/build/ExpoSQLite': sqliteModule,
  '@react-native-async-storage/async-storage': asyncStorage,
  'react-native/Libraries/AppState/AppState': () => ({
    currentState: 'active',
    addEventListener: (_event, listener) => listen('appState', listener),
  }),
  'react-native/Libraries/Linking/Linking': linking,
};
for (const [name, create] of Object.entries(DEFAULT_EXPORTS))
  jest.doMock(name, () => ({ __esModule: true, default: create(OS) }));

jest.doMock('expo/src/winter/fetch/ExpoFetchModule', () => ({ ExpoFetchModule: fetchModule(OS) }));
jest.doMock('../../node_modules/expo-sqlite/build/SQLiteDevToolsClient', () => ({
  registerDatabaseForDevToolsAsync() {},
}));
jest.doMock('expo-localization', () => ({ useLocales: () => phone.locales }));

// Metro writes these two into the app when it is built.
jest.doMock('../../src/api/settings', () => ({ BACKEND_URL: phone.backendUrl, MAPTILER_KEY: null }));
jest.doMock('../../src/device/bundle', () => ({
  bundle: {
    text: bridged((name) => folderReader(phone.bundle).text(name)),
    bytes: bridged((name) => folderReader(phone.bundle).bytes(name)),
  },
}));

newPhone();
afterEach(newPhone);
