import { addNetworkStateListener, getNetworkStateAsync, NetworkStateType } from 'expo-network';
import type { NetworkState } from 'expo-network';
import { Platform } from 'react-native';
import { create } from 'zustand';

interface Connection {
  /** Null until the device has answered. */
  online: boolean | null;
  /** On Wi-Fi or a cable. A browser does not say, so any connection counts there. */
  unmetered: boolean;
}

export const networkStore = create<Connection>(() => ({ online: null, unmetered: false }));

function record({ isConnected, isInternetReachable, type }: NetworkState): void {
  const online = isConnected === true && isInternetReachable !== false;
  const fixedLine = type === NetworkStateType.WIFI || type === NetworkStateType.ETHERNET;
  networkStore.setState({ online, unmetered: online && (fixedLine || Platform.OS === 'web') });
}

/** Asks the device. Its answer is dropped if news of a change overtakes it. */
export async function refreshNetwork(): Promise<void> {
  const before = networkStore.getState();
  const answer = await getNetworkStateAsync();
  if (networkStore.getState() === before) record(answer);
}

/** Follows the connection until the returned function is called. */
export function watchNetwork(): () => void {
  void refreshNetwork();
  const subscription = addNetworkStateListener(record);
  return () => subscription.remove();
}
