import type { ComponentProps, ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { TextInput } from 'react-native-paper';
import { corner, space } from '@/styles/metrics';
import { Hint } from '../atomic/Hint';

interface Props extends Omit<ComponentProps<typeof TextInput>, 'error' | 'label' | 'mode'> {
  label: string;
  error?: string;
  containerStyle?: StyleProp<ViewStyle>;
}

/** A labelled text field with its error beneath it. */
export function Field({ label, error, containerStyle, ...props }: Props): ReactElement {
  return (
    <View style={[styles.field, containerStyle]}>
      <TextInput
        {...props}
        mode="outlined"
        label={label}
        aria-label={label}
        aria-invalid={!!error}
        error={!!error}
        outlineStyle={styles.outline}
      />
      {error && <Hint isError>{error}</Hint>}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  outline: { borderRadius: corner.field },
});
