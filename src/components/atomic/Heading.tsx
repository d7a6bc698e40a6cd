import type { ReactElement } from 'react';
import type { StyleProp, TextStyle } from 'react-native';
import { Text } from 'react-native-paper';

const VARIANTS = { 1: 'headlineMedium', 2: 'titleLarge', 3: 'titleMedium' } as const;

interface Props {
  level: keyof typeof VARIANTS;
  children: string;
  numberOfLines?: number;
  style?: StyleProp<TextStyle>;
}

export function Heading({ level, ...props }: Props): ReactElement {
  return <Text role="heading" aria-level={level} variant={VARIANTS[level]} {...props} />;
}
