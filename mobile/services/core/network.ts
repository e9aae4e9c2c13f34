import NetInfo from '@react-native-community/netinfo';

/** Whether the phone has any network. Whether the server answers is for the sync loop to find out. */
export function watchNetwork(onChange: (connected: boolean) => void): () => void {
  return NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
}

// Left alone, netinfo tests the connection against Google.
NetInfo.configure({ reachabilityShouldRun: () => false });
