import { type ReactElement, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { Glyph } from '@/components/atomic/Glyph';
import { IconAction } from '@/components/atomic/IconAction';
import { serif } from '@/styles/fonts';
import { corner, READING_WIDTH, space } from '@/styles/metrics';
import { t } from '@/translations';

export function SearchPill({
  words,
  onChange,
}: {
  words: string;
  onChange(words: string): void;
}): ReactElement {
  const { colors } = useTheme();
  const [hasFocus, setHasFocus] = useState(false);
  return (
    <View
      style={[
        styles.pill,
        { backgroundColor: colors.elevation.level3, borderColor: hasFocus ? colors.primary : 'transparent' },
      ]}
    >
      <Glyph name="magnify" size={24} color={colors.onSurfaceVariant} />
      <TextInput
        aria-label={t('library:search')}
        placeholder={t('library:search')}
        placeholderTextColor={colors.onSurfaceVariant}
        value={words}
        onChangeText={onChange}
        onFocus={() => setHasFocus(true)}
        onBlur={() => setHasFocus(false)}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        style={[styles.input, { color: colors.onSurface }]}
      />
      {words !== '' && (
        <IconAction icon="close" label={t('library:clearSearch')} onPress={() => onChange('')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    maxWidth: READING_WIDTH,
    marginHorizontal: space.l,
    paddingLeft: space.l,
    paddingRight: space.xs,
    borderWidth: 2,
    borderRadius: corner.pill,
  },
  input: {
    ...serif.regular,
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
