import type { ReactElement, ReactNode } from 'react';
import { Platform, Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

interface Props extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress(): void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

interface KeyEvent {
  key: string;
  preventDefault(): void;
}

const PRESSED = { opacity: 0.6 };

/** Any pressable area. It shows the press, and on web gives each role the key that people expect of it. */
export function Touchable({ style, role = 'button', onPress, ...props }: Props): ReactElement {
  // react-native-web answers Space on buttons only, and leaves Enter on a link to an href.
  const missingKey = role === 'link' ? 'Enter' : role !== 'button' && ' ';
  const onKeyDown = (event: KeyEvent): void => {
    if (props.disabled || event.key !== missingKey) return;
    event.preventDefault();
    onPress();
  };
  return (
    <Pressable
      {...props}
      {...(Platform.OS === 'web' && { onKeyDown })}
      role={role}
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && PRESSED]}
    />
  );
}
