import { EventEmitter } from 'node:events';
import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** The phone behind the stand-ins in `native/`. A test sets its conditions, and it is new for each test. */
export const phone = {};

export function newPhone() {
  if (phone.process) kill();
  if (phone.root) rmSync(phone.root, { recursive: true, force: true });
  Object.assign(phone, {
    root: null,
    /** The running app. It emits the system's events, and `killed`. */
    process: new EventEmitter(),
    launched: false,
    /** The folder of the installed release's bundled files. */
    bundle: null,
    backendUrl: null,
    /** `NONE`, `WIFI`, `CELLULAR`, or `CAPTIVE` for a Wi-Fi that leads nowhere. */
    network: 'NONE',
    /** When set, what the system still answers about a network that it has reported lost. */
    staleNetwork: null,
    /** An answer ends before the app begins to read its body. */
    readsLate: false,
    diskFull: false,
    /** Called with each statement before it runs. */
    beforeSql: () => {},
    asyncStorage: new Map(),
    locales: [{ languageCode: 'en', regionCode: 'GB' }],
    location: { permission: 'undetermined', answer: 'granted', fix: null, last: null, networkProvider: true },
    /** The system's dialogs that the app has raised. */
    dialogs: [],
    /** The URL schemes that installed apps open, and the URLs that they were given. */
    schemes: ['https', 'tel', 'geo'],
    opened: [],
  });
}

export function folder(name) {
  phone.root ??= mkdtempSync(path.join(tmpdir(), 'cng-phone-'));
  const dir = path.join(phone.root, name);
  mkdirSync(dir, { recursive: true });
  return dir;
}

/** Ends the app's process with no warning. What it has stored stays. */
export function kill() {
  const killed = phone.process;
  phone.process = new EventEmitter();
  killed.emit('killed');
}

/** Makes a native call asynchronous. It never answers a killed process, so each test starts with `newProcess`. */
export function bridged(call, owner = phone.process) {
  return (...values) =>
    new Promise((resolve, reject) => {
      const ifAlive = (settle) => (value) => owner === phone.process && settle(value);
      Promise.resolve()
        .then(ifAlive(() => call(...values)))
        .then(ifAlive(resolve), ifAlive(reject));
    });
}

export function listen(event, listener) {
  const owner = phone.process.on(event, listener);
  return { remove: () => owner.off(event, listener) };
}

export function connect(network) {
  phone.network = network;
  phone.process.emit('network');
}

export function bringToFront() {
  for (const state of ['background', 'active']) phone.process.emit('appState', state);
}
