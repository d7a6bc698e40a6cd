import type { ReactElement } from 'react';
import { Linking, Platform, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { siteName, toWebUrl } from '@/core/links';
import type { Recipe } from '@/core/model';
import { useNotify } from '@/hooks/useNotify';
import { space } from '@/styles/metrics';
import { KITCHEN_TARGET } from '@/styles/reading';
import { t } from '@/translations';
import { SectionTitle } from './headings';
import { PaneLine } from './ReadingPane';
import { ReadingText } from './ReadingText';

function SourceLink({ url }: { url: string }): ReactElement {
  const { colors } = useTheme();
  const notify = useNotify();
  const opening =
    Platform.OS === 'web'
      ? { href: url, hrefAttrs: { target: '_blank', rel: 'noopener noreferrer' } }
      : { onPress: () => void Linking.openURL(url).catch(() => notify(t('cooking:linkFailed'))) };
  return (
    <PaneLine id="source">
      <ReadingText {...opening} role="link" kind="small" color={colors.primary} style={styles.link}>
        {t('cooking:source', { site: siteName(url) })}
      </ReadingText>
    </PaneLine>
  );
}

export function NotesAndSource({ recipe }: { recipe: Recipe }): ReactElement {
  const url = toWebUrl(recipe.sourceUrl);
  return (
    <>
      {recipe.notes !== '' && (
        <>
          <SectionTitle name="notes" />
          <PaneLine id="notes-text">
            <ReadingText selectable>{recipe.notes}</ReadingText>
          </PaneLine>
        </>
      )}
      {url && <SourceLink url={url} />}
    </>
  );
}

const styles = StyleSheet.create({
  link: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    minHeight: KITCHEN_TARGET,
    marginTop: space.s,
    paddingVertical: space.m,
    textDecorationLine: 'underline',
  },
});
