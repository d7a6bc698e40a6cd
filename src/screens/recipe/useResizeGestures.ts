import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import { stepTextScale } from '@/core/textScale';
import { type AdjustTextScale, useAdjustTextScale } from '@/hooks/useTextScale';

// "=" is the + key without Shift.
const DIRECTIONS: Record<string, 1 | -1 | undefined> = { '+': 1, '=': 1, '-': -1, '−': -1 };

function createPinch(adjust: AdjustTextScale): ComposedGesture {
  let scaleAtStart: number | null = null;
  const pinch = Gesture.Pinch()
    .withTestId('pinch-text')
    .runOnJS(true)
    .onStart(() => {
      scaleAtStart = null;
    })
    .onUpdate(event => adjust(scale => (scaleAtStart ??= scale) * event.scale));
  // On a phone, without the native gesture, a scroll that the first finger starts would cancel the pinch.
  return Gesture.Simultaneous(pinch, ...(Platform.OS === 'web' ? [] : [Gesture.Native()]));
}

export function usePinchToResize(): ComposedGesture {
  return createPinch(useAdjustTextScale());
}

/** The + and − keys. With Ctrl or ⌘ they stay the browser's zoom. */
export function useKeysToResize(): void {
  const adjust = useAdjustTextScale();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (Platform.OS !== 'web' || !isFocused) return;
    const onKey = ({ key, ctrlKey, metaKey, altKey }: KeyboardEvent): void => {
      const direction = DIRECTIONS[key];
      if (!direction || ctrlKey || metaKey || altKey || document.querySelector('[aria-modal="true"]')) return;
      adjust(scale => stepTextScale(scale, direction));
    };
    document.addEventListener('keydown', onKey, true);
    return () => document.removeEventListener('keydown', onKey, true);
  }, [adjust, isFocused]);
}
