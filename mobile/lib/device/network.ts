import NetInfo from '@react-native-community/netinfo';

// By default NetInfo polls a Google address. Whether our own server answers is all that matters here.
NetInfo.configure({ reachabilityShouldRun: () => false });

export function watchNetwork(onChange: (hasNetwork: boolean) => void): () => void {
  return NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
}
