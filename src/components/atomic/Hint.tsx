import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, TextStyle } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

interface Props {
  children: ReactNode;
  /** An error is announced as soon as it shows. */
  isError?: boolean;
  isLive?: boolean;
  numberOfLines?: number;
  style?: StyleProp<TextStyle>;
}

/** Secondary text: an explanation, a status or a field's error. */
export function Hint({ isError, isLive, style, ...props }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      {...props}
      variant="bodyMedium"
      role={isError ? 'alert' : undefined}
      aria-live={isLive ? 'polite' : undefined}
      style={[{ color: isError ? colors.error : colors.onSurfaceVariant }, style]}
    />
  );
}
