import { StackActions, useNavigationContainerRef } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { StackRoutes } from '@/schemas/routes';
import { incoming } from '@/services/incoming/incoming';

interface ContainerProps {
  ref: ReturnType<typeof useNavigationContainerRef<StackRoutes>>;
  onReady(): void;
}

/** Opens shared text and "open with" files on top of whatever the cook is doing, once there are screens. */
export function useIncoming(): ContainerProps {
  const navigation = useNavigationContainerRef<StackRoutes>();
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (!isReady) return;
    return incoming.watch(arrival =>
      navigation.dispatch(
        'text' in arrival
          ? StackActions.push('Shared', { text: arrival.text })
          : StackActions.push('FileImport', { uri: arrival.fileUri }),
      ),
    );
  }, [isReady, navigation]);

  return { ref: navigation, onReady: () => setIsReady(true) };
}
