import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { corner, TAP_TARGET } from '@/styles/metrics';
import { Glyph, type GlyphName } from './Glyph';
import { Touchable } from './Touchable';

interface Props {
  icon: GlyphName;
  label: string;
  onPress(): void;
  disabled?: boolean;
  expanded?: boolean;
  color?: string;
}

export function IconAction({ icon, label, onPress, disabled, expanded, color }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      aria-expanded={expanded}
      disabled={disabled}
      onPress={onPress}
      style={styles.target}
    >
      <Glyph
        name={icon}
        size={24}
        color={disabled ? colors.onSurfaceDisabled : (color ?? colors.onSurface)}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: TAP_TARGET,
    height: TAP_TARGET,
    borderRadius: corner.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
