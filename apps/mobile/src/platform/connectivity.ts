import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

/** Tells the state now and at each change. A network with no internet counts, since the server may be on it. */
export function watchConnectivity(listener: (online: boolean) => void): () => void {
  const tell = ({ isConnected }: NetworkState) => listener(isConnected !== false);
  getNetworkStateAsync().then(tell);
  const subscription = addNetworkStateListener(tell);
  return () => subscription.remove();
}
