import type { ReactElement } from 'react';
import { Platform, StyleSheet, Text, TextInput, type TextInputProps, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { serif } from '@/styles/fonts';
import { corner, layout, space, TAP_TARGET } from '@/styles/metrics';

const isWeb = Platform.OS === 'web';

/** A field as tall as its text, and light enough for a hundred of them. */
export function GrowingInput({ style, ...props }: TextInputProps): ReactElement {
  const { colors } = useTheme();
  const look = [styles.field, { color: colors.onSurface, borderColor: colors.outlineVariant }, style];
  return (
    <View style={layout.fill}>
      {/* A browser's text area does not grow, so an unseen twin of its text sets the height. */}
      {isWeb && (
        <Text aria-hidden style={[look, styles.twin]}>
          {props.value}
          {'\u200b'}
        </Text>
      )}
      <TextInput
        multiline
        scrollEnabled={false}
        placeholderTextColor={colors.outline}
        {...props}
        style={[look, isWeb && styles.overTwin]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    ...serif.regular,
    minHeight: TAP_TARGET,
    paddingHorizontal: space.m,
    paddingTop: 10,
    paddingBottom: 10,
    fontSize: 16,
    lineHeight: 22,
    textAlignVertical: 'top',
    borderWidth: 1,
    borderRadius: corner.field,
  },
  twin: { visibility: 'hidden' } as object,
  overTwin: { position: 'absolute', width: '100%', height: '100%', overflow: 'hidden' },
});
