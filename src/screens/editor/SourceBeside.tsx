import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { ChoicePill } from '@/components/atomic/ChoicePill';
import { Heading } from '@/components/atomic/Heading';
import { Touchable } from '@/components/atomic/Touchable';
import { PhotoViewer } from '@/components/dialogs/PhotoViewer';
import { PageScroll } from '@/components/templates/Page';
import type { ImportSource } from '@/core/importing/types';
import type { Recipe } from '@/core/model';
import { useIsWide } from '@/hooks/useIsWide';
import { layout, space } from '@/styles/metrics';
import { t } from '@/translations';
import { ScanPart } from './ScanPart';

const LEAD_IN = 200;

/** Where the line that holds `firstLine` starts. A page's recipe often comes after a long story. */
function recipeStart({ text, images }: ImportSource, firstLine: string): number {
  const found = images.length > 0 || !firstLine ? -1 : text.lastIndexOf(firstLine);
  return found < 0 ? 0 : text.lastIndexOf('\n', found) + 1;
}

function SourcePane({ source, firstLine }: { source: ImportSource; firstLine: string }): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const start = recipeStart(source, firstLine);
  const { colors } = useTheme();
  const [zoomed, setZoomed] = useState<string | null>(null);
  return (
    <ScrollView
      ref={scroller}
      role="region"
      aria-label={t('editor:showSource')}
      tabIndex={0}
      style={[layout.fill, { backgroundColor: colors.elevation.level1 }]}
      contentContainerStyle={[layout.readingColumn, styles.source]}
    >
      <Heading level={2}>{t('editor:showSource')}</Heading>
      {source.images.map((name, index) => (
        <Touchable
          key={name}
          aria-label={t('editor:sourceImage', { number: index + 1 })}
          onPress={() => setZoomed(name)}
        >
          <ScanPart photoPath={name} />
        </Touchable>
      ))}
      <Text selectable variant="bodyLarge">
        {(start > 0 ? source.text.slice(0, start) : source.text).trimEnd()}
      </Text>
      {start > 0 && (
        <Text
          selectable
          variant="bodyLarge"
          onLayout={({ nativeEvent }) =>
            scroller.current?.scrollTo({ y: nativeEvent.layout.y - LEAD_IN, animated: false })
          }
          style={styles.runOn}
        >
          {source.text.slice(start)}
        </Text>
      )}
      {zoomed && <PhotoViewer photoPath={zoomed} onClose={() => setZoomed(null)} />}
    </ScrollView>
  );
}

/** The form, with what it was imported from at its side; a narrow window shows one of the two at a time. */
export function SourceBeside({
  draft,
  children,
}: {
  draft: Recipe | null;
  children: ReactNode;
}): ReactElement {
  const source = draft?.source ?? null;
  const isWide = useIsWide();
  const [wantsSource, setWantsSource] = useState(false);
  const hasToggle = source !== null && !isWide;
  const coversForm = hasToggle && wantsSource;
  return (
    <>
      {hasToggle && (
        <View role="radiogroup" aria-label={t('editor:view')} style={[layout.row, styles.toggle]}>
          <ChoicePill
            role="radio"
            label={t('editor:showDraft')}
            checked={!wantsSource}
            onPress={() => setWantsSource(false)}
          />
          <ChoicePill
            role="radio"
            label={t('editor:showSource')}
            checked={wantsSource}
            onPress={() => setWantsSource(true)}
          />
        </View>
      )}
      <View style={styles.panes}>
        <View style={[styles.form, coversForm && styles.hidden]}>
          <PageScroll>{children}</PageScroll>
        </View>
        {source && (isWide || wantsSource) && (
          <SourcePane source={source} firstLine={draft?.ingredients[0]?.text ?? ''} />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  toggle: { justifyContent: 'center' },
  panes: { flex: 1, flexDirection: 'row' },
  form: { flex: 1.3 },
  hidden: { display: 'none' },
  runOn: { marginTop: -space.m },
  source: { gap: space.m, padding: space.l },
});
