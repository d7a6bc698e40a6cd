import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { Hint } from '@/components/atomic/Hint';
import { PillButton } from '@/components/atomic/PillButton';
import { Page } from '@/components/templates/Page';
import { LONGEST_PASTED_TEXT, splitText } from '@/core/importing/text/splitRecipe';
import type { ImportedLine } from '@/core/importing/types';
import { asLoneLink } from '@/core/links';
import { isSectionHeading } from '@/core/sectionHeading';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { usePaste } from '@/hooks/usePaste';
import { serif } from '@/styles/fonts';
import { corner, layout, space } from '@/styles/metrics';
import { t } from '@/translations';
import { PasteButton } from './PasteButton';

const TYPING_PAUSE_MS = 200;

/** The text as it was at the last pause, so that a long one is not split again at every keystroke. */
function useSettled(text: string): string {
  const [settled, setSettled] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return settled;
}

function Findings({ text }: { text: string }): ReactElement {
  if (!text.trim() || text.length > LONGEST_PASTED_TEXT) return <Hint isLive>{t('importing:textHint')}</Hint>;
  if (asLoneLink(text)) return <Hint isLive>{t('importing:foundLink')}</Hint>;
  const { ingredients, steps } = splitText(text);
  const count = (lines: ImportedLine[]): number => lines.filter(line => !isSectionHeading(line.text)).length;
  return (
    <Hint isLive>
      {t('importing:found', {
        ingredients: t('importing:ingredients', { count: count(ingredients) }),
        steps: t('importing:steps', { count: count(steps) }),
      })}
    </Hint>
  );
}

export function TextImportScreen(): ReactElement {
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const { text, sourceUrl, change, toDraft } = usePaste();
  const settledText = useSettled(text);
  const [state, setState] = useState<'typing' | 'refused' | 'importing'>('typing');
  const isTooLong = text.length > LONGEST_PASTED_TEXT;
  const error = isTooLong
    ? t('importing:textTooLong', {
        length: text.length.toLocaleString('en'),
        limit: LONGEST_PASTED_TEXT.toLocaleString('en'),
      })
    : state === 'refused' && !text.trim() && t('importing:textEmpty');
  const clear = (): void => change({ text: '', sourceUrl: null });

  const submit = async (): Promise<void> => {
    if (isTooLong || !text.trim()) return setState('refused');
    const url = asLoneLink(text);
    if (url) {
      clear();
      return navigation.replace('WebImport', { url });
    }
    setState('importing');
    const id = await toDraft();
    if (id) navigation.replace('Review', { id });
    else setState('typing');
  };

  return (
    <Page
      title={t('importing:ways.TextImport.title')}
      scrolls={false}
      footer={
        <PillButton
          mode="contained"
          label={t('common:import')}
          disabled={state === 'importing'}
          onPress={submit}
        />
      }
    >
      <View style={[layout.fill, layout.readingColumn, styles.column]}>
        <View style={layout.row}>
          <PasteButton onPaste={pasted => change({ text: text.trim() ? `${text}\n${pasted}` : pasted })} />
          <PillButton label={t('importing:clear')} disabled={!text && !sourceUrl} onPress={clear} />
        </View>
        {sourceUrl && <Hint numberOfLines={1}>{t('importing:keptLink', { url: sourceUrl })}</Hint>}
        <TextInput
          multiline
          aria-label={t('importing:text')}
          aria-invalid={!!error}
          placeholder={t('importing:text')}
          placeholderTextColor={colors.onSurfaceVariant}
          value={text}
          onChangeText={typed => change({ text: typed })}
          style={[
            styles.field,
            { color: colors.onSurface, borderColor: error ? colors.error : colors.outline },
          ]}
        />
        {error ? <Hint isError>{error}</Hint> : <Findings text={settledText} />}
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  column: { gap: space.m, padding: space.l },
  field: {
    ...serif.regular,
    flex: 1,
    padding: space.m,
    fontSize: 16,
    lineHeight: 24,
    textAlignVertical: 'top',
    borderWidth: 1,
    borderRadius: corner.field,
  },
});
