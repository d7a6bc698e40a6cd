import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, type ButtonProps } from 'react-native-paper';
import { TAP_TARGET } from '@/styles/metrics';
import type { GlyphName } from './Glyph';

interface Props extends Pick<
  ButtonProps,
  'mode' | 'disabled' | 'style' | 'textColor' | 'accessibilityLabel'
> {
  label: string;
  icon?: GlyphName;
  onPress(): unknown;
}

/** Paper's button at a thumb's height. `contained` is the screen's main action. */
export function PillButton({ label, onPress, mode = 'text', style, ...props }: Props): ReactElement {
  return (
    <Button
      {...props}
      mode={mode}
      onPress={() => void onPress()}
      style={[styles.pill, style]}
      contentStyle={styles.tall}
    >
      {label}
    </Button>
  );
}

const styles = StyleSheet.create({
  pill: { borderRadius: TAP_TARGET / 2, maxWidth: '100%' },
  tall: { minHeight: TAP_TARGET },
});
