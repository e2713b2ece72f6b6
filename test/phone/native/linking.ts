import { bridged, listen, phone } from '../phone';

const canOpen = (url) => phone.schemes.includes(url.split(':')[0]);

/** React Native's `Linking`, which rejects a URL that no app opens. */
export const linking = () => ({
  addEventListener: listen,
  getInitialURL: bridged(() => null),
  canOpenURL: bridged(canOpen),
  openURL: bridged((url) => {
    if (!canOpen(url)) throw new Error(`Could not open URL '${url}'`);
    phone.opened.push(url);
  }),
  openSettings: bridged(() => phone.opened.push('app-settings:')),
});
