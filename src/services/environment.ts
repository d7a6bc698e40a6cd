import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

export interface Environment {
  now(): number;
  isOnline(): Promise<boolean>;
  onReconnect(listener: () => void): () => void;
  onForeground(listener: () => void): () => void;
}

// Left on, netinfo polls a third party's host to learn whether the internet is reachable.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const environment: Environment = {
  now: () => Date.now(),
  isOnline: async () => (await NetInfo.fetch()).isConnected !== false,
  onReconnect(listener) {
    let wasOffline = false;
    return NetInfo.addEventListener(({ isConnected }) => {
      if (wasOffline && isConnected) listener();
      wasOffline = isConnected === false;
    });
  },
  onForeground(listener) {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') listener();
    });
    return () => subscription.remove();
  },
};
