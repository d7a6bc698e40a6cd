import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { corner, space, TAP_TARGET } from '@/styles/metrics';
import { Glyph, type GlyphName } from './Glyph';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress(): void;
  /** Leave it out for a pill that acts rather than toggles. */
  checked?: boolean;
  role?: 'checkbox' | 'radio';
  icon?: GlyphName;
  /** A tag's colour. */
  color?: string;
  accessibleName?: string;
  disabled?: boolean;
}

/** A chip. Paper's own tells browsers nothing of its state, and is too low for a thumb. */
export function ChoicePill({
  label,
  checked,
  role,
  icon,
  color,
  accessibleName,
  ...props
}: Props): ReactElement {
  const { colors } = useTheme();
  const ink = props.disabled ? colors.onSurfaceDisabled : colors.onSurface;
  const shownIcon = checked ? 'check' : icon;
  const chosen = {
    backgroundColor: color ? `${color}38` : colors.secondaryContainer,
    borderColor: color ?? colors.secondary,
  };
  return (
    <Touchable
      {...props}
      role={checked === undefined ? 'button' : (role ?? 'checkbox')}
      aria-checked={checked}
      aria-label={accessibleName ?? label}
      style={styles.target}
    >
      <View style={[styles.pill, checked ? chosen : { borderColor: colors.outlineVariant }]}>
        {shownIcon && <Glyph name={shownIcon} size={16} color={ink} />}
        {!shownIcon && color && <View style={[styles.dot, { backgroundColor: color }]} />}
        <Text variant="bodyMedium" numberOfLines={1} style={[styles.label, { color: ink }]}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TAP_TARGET, maxWidth: '100%', justifyContent: 'center', borderRadius: corner.pill },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 34,
    paddingHorizontal: space.m,
    borderWidth: 1,
    borderRadius: corner.pill,
  },
  dot: { width: 10, height: 10, margin: 3, borderRadius: corner.pill },
  label: { flexShrink: 1 },
});
