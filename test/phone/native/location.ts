import { bridged, phone } from '../phone';

const positionOf = ({ lat, lon }) => ({ coords: { latitude: lat, longitude: lon } });

/**
 * expo-location's native module. `fix` is what the receiver finds, if anything, and `last` has an `ageMs`.
 * With Android's network provider off, LocationModule.kt asks to turn it on; the driver here always declines.
 */
export const locationModule = (platform) => ({
  addListener: () => ({ remove() {} }),
  getForegroundPermissionsAsync: bridged(() => ({ status: phone.location.permission })),
  requestForegroundPermissionsAsync: bridged(() => {
    if (phone.location.permission === 'undetermined') {
      phone.dialogs.push('permission');
      phone.location.permission = phone.location.answer;
    }
    return { status: phone.location.permission };
  }),
  getLastKnownPositionAsync: bridged(({ maxAge }) => {
    const { last } = phone.location;
    return last && last.ageMs <= maxAge ? positionOf(last) : null;
  }),
  getCurrentPositionAsync: bridged(({ mayShowUserSettingsDialog = true }) => {
    const { fix, networkProvider } = phone.location;
    if (platform === 'android' && !networkProvider && mayShowUserSettingsDialog) {
      phone.dialogs.push('locationSettings');
      throw new Error('Location request failed due to unsatisfied device settings');
    }
    return fix ? positionOf(fix) : new Promise(() => {});
  }),
});
