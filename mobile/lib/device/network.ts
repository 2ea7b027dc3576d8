import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

// By default NetInfo polls a Google address. Whether our own server answers is all that matters here.
NetInfo.configure({ reachabilityShouldRun: () => false });

export function watchNetwork(onChange: (hasNetwork: boolean) => void): () => void {
  const stopListening = NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
  // iOS tells an app nothing of what changed while it was in the background.
  const foreground = AppState.addEventListener('change', (state) => {
    if (state === 'active') void NetInfo.refresh();
  });
  return () => {
    stopListening();
    foreground.remove();
  };
}
