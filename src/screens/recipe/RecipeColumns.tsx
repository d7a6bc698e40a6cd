import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Recipe } from '@/core/model';
import { readingColumns } from '@/core/textScale';
import { useReadingScale } from '@/hooks/useReadingStyles';
import { layout, space } from '@/styles/metrics';
import { t } from '@/translations';
import { IngredientList } from './IngredientList';
import { NotesAndSource } from './NotesAndSource';
import type { RecentPlaces } from './placeKeeper';
import { ReadingPane } from './ReadingPane';
import { ReadingText } from './ReadingText';
import { HeroPhoto, RecipeIntro } from './RecipeIntro';
import { StepList } from './StepList';

/** One column, or the ingredients beside the steps, each scrolling by itself so that both stay in view. */
export function RecipeColumns({
  recipe,
  onRate,
}: {
  recipe: Recipe;
  onRate(rating: number): void;
}): ReactElement {
  const { colors } = useTheme();
  const { scale, rootStyle } = useReadingScale();
  const insets = useSafeAreaInsets();
  const width = useWindowDimensions().width - insets.left - insets.right;
  const [recent] = useState<RecentPlaces>([]);
  const hasLines = recipe.ingredients.length + recipe.steps.length > 0;
  const hasBothLists = recipe.ingredients.length > 0 && recipe.steps.length > 0;
  const { sideWidth, mainWidth } = readingColumns(width, scale, hasBothLists);
  const margin = (width - mainWidth - (sideWidth ?? 0)) / 2;
  const pane = { recent, layoutKey: `${width} ${scale} ${sideWidth}` };
  const gutter = sideWidth ? styles.wideGutter : styles.gutter;
  const method = (
    <>
      <StepList recipe={recipe} />
      <NotesAndSource recipe={recipe} />
    </>
  );

  return (
    <View style={[layout.fill, styles.columns, rootStyle]}>
      <ReadingPane
        {...pane}
        name="first"
        style={
          sideWidth
            ? [styles.side, { width: margin + sideWidth, backgroundColor: colors.elevation.level1 }]
            : layout.fill
        }
      >
        <HeroPhoto recipe={recipe} shareOfWindow={sideWidth ? 0.25 : 0.32} />
        <View style={[gutter, { marginLeft: margin, marginRight: sideWidth ? 0 : margin }]}>
          <RecipeIntro recipe={recipe} onRate={onRate} />
          {!hasLines && (
            <ReadingText color={colors.onSurfaceVariant} style={styles.empty}>
              {t('cooking:noLines')}
            </ReadingText>
          )}
          <IngredientList recipe={recipe} />
          {!sideWidth && method}
        </View>
      </ReadingPane>
      {sideWidth !== null && (
        <ReadingPane
          {...pane}
          name="steps"
          style={layout.fill}
          contentStyle={[gutter, { maxWidth: mainWidth }]}
        >
          {method}
        </ReadingPane>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row' },
  side: { flexGrow: 0, flexShrink: 0 },
  gutter: { paddingHorizontal: space.l, paddingBottom: space.xxl },
  wideGutter: { paddingHorizontal: space.xl, paddingBottom: space.xxl },
  empty: { marginTop: space.l },
});
