import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { corner, layout, space } from '@/styles/metrics';
import { Glyph, type GlyphName } from '../atomic/Glyph';
import { Hint } from '../atomic/Hint';
import { Touchable } from '../atomic/Touchable';

interface Props {
  title: string;
  detail?: string;
  icon?: GlyphName;
  /** Drawn in place of the icon. */
  leading?: ReactNode;
  /** Drawn in place of the chevron or tick. It must not be pressable itself. */
  trailing?: ReactNode;
  role?: 'button' | 'checkbox' | 'radio' | 'switch';
  checked?: boolean;
  disabled?: boolean;
  onPress(): void;
}

const MARKS: Record<NonNullable<Props['role']>, [off: GlyphName, on: GlyphName]> = {
  button: ['chevron-right', 'chevron-right'],
  checkbox: ['checkbox-blank-outline', 'checkbox-marked'],
  radio: ['radiobox-blank', 'radiobox-marked'],
  switch: ['toggle-switch-off-outline', 'toggle-switch'],
};

/** A row of a list or of Settings that is one control as a whole. */
export function ListRow({
  title,
  detail,
  icon,
  leading,
  trailing,
  role = 'button',
  checked,
  ...props
}: Props): ReactElement {
  const { colors } = useTheme();
  const ink = props.disabled ? colors.onSurfaceDisabled : colors.onSurfaceVariant;
  return (
    <Touchable {...props} role={role} aria-checked={checked} style={styles.row}>
      {leading ?? (icon && <Glyph name={icon} size={24} color={ink} />)}
      <View style={layout.fill}>
        <Text variant="bodyLarge" style={props.disabled && { color: ink }}>
          {title}
        </Text>
        {detail && <Hint>{detail}</Hint>}
      </View>
      {trailing ?? (
        <Glyph
          name={MARKS[role][checked ? 1 : 0]}
          size={role === 'switch' ? 44 : 24}
          color={checked ? colors.primary : ink}
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.l,
    minHeight: 56,
    paddingVertical: 6,
    borderRadius: corner.field,
  },
});
