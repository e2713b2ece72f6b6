import { bridged, listen, phone } from '../phone';

/** Only Android tells a connection from a working one. */
function stateOf(network, platform) {
  const isConnected = network !== 'NONE';
  const captive = network === 'CAPTIVE';
  return {
    type: captive ? 'WIFI' : network,
    isConnected,
    isInternetReachable: isConnected && !(captive && platform === 'android'),
  };
}

/** expo-network's native module. */
export const networkModule = (platform) => ({
  getNetworkStateAsync: bridged(() => stateOf(phone.staleNetwork ?? phone.network, platform)),
  addListener: (_event, listener) => listen('network', () => listener(stateOf(phone.network, platform))),
});
