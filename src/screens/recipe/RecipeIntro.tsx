import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import type { GlyphName } from '@/components/atomic/Glyph';
import { StarPicker } from '@/components/atomic/Stars';
import { TagPill } from '@/components/atomic/TagPill';
import { Touchable } from '@/components/atomic/Touchable';
import { PhotoViewer } from '@/components/dialogs/PhotoViewer';
import { DishPicture } from '@/components/molecules/DishPicture';
import type { Recipe } from '@/core/model';
import { formatAmount } from '@/core/quantities/scale';
import { useMultiplier } from '@/hooks/useCooking';
import { useTagsOf } from '@/hooks/useTagList';
import { layout, space } from '@/styles/metrics';
import { t } from '@/translations';
import { formatMinutes } from '@/translations/formats';
import { PaneLine } from './ReadingPane';
import { ReadingGlyph, ReadingText } from './ReadingText';

const TALLEST_PHOTO = 340;

export function HeroPhoto({
  recipe,
  shareOfWindow,
}: {
  recipe: Recipe;
  shareOfWindow: number;
}): ReactElement | null {
  const { title, photoPath } = recipe;
  const [isOpen, setIsOpen] = useState(false);
  const height = Math.min(TALLEST_PHOTO, useWindowDimensions().height * shareOfWindow);
  if (!photoPath) return null;
  return (
    <>
      <Touchable aria-label={t('cooking:openPhoto')} onPress={() => setIsOpen(true)}>
        <DishPicture title={title} photoPath={photoPath} height={height} />
      </Touchable>
      {isOpen && <PhotoViewer photoPath={photoPath} onClose={() => setIsOpen(false)} />}
    </>
  );
}

function Fact({ icon, text }: { icon: GlyphName; text: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[layout.row, styles.fact]}>
      <ReadingGlyph name={icon} color={colors.primary} />
      <ReadingText kind="small" color={colors.onSurfaceVariant} style={styles.factText}>
        {text}
      </ReadingText>
    </View>
  );
}

function servingsText(servings: number, multiplier: number): string {
  const count = servings * multiplier;
  return t('cooking:servings', { count, amount: multiplier === 1 ? servings : formatAmount(count) });
}

/** The title, rating, servings, times and tags. */
export function RecipeIntro({
  recipe,
  onRate,
}: {
  recipe: Recipe;
  onRate(rating: number): void;
}): ReactElement {
  const tags = useTagsOf(recipe.tagIds);
  const [multiplier] = useMultiplier(recipe.id);
  const { servings, prepMin, cookMin } = recipe;
  return (
    <PaneLine id="intro" style={styles.intro}>
      <ReadingText kind="title">{recipe.title}</ReadingText>
      <View style={styles.stars}>
        <StarPicker rating={recipe.rating} onChange={onRate} />
      </View>
      <View style={[layout.wrap, styles.facts]}>
        {!!servings && <Fact icon="silverware-fork-knife" text={servingsText(servings, multiplier)} />}
        {!!prepMin && <Fact icon="knife" text={t('cooking:prep', { time: formatMinutes(prepMin) })} />}
        {!!cookMin && (
          <Fact icon="pot-steam-outline" text={t('cooking:cook', { time: formatMinutes(cookMin) })} />
        )}
      </View>
      {tags.length > 0 && (
        <View style={[layout.wrap, styles.tags]}>
          {tags.map(tag => (
            <TagPill key={tag.id} tag={tag} />
          ))}
        </View>
      )}
    </PaneLine>
  );
}

const styles = StyleSheet.create({
  intro: { paddingTop: space.l },
  // Lines the first star up with the title, although its target is wider.
  stars: { marginLeft: -space.m },
  facts: { columnGap: space.l },
  fact: { maxWidth: '100%', gap: 6 },
  factText: { flexShrink: 1, minWidth: 0 },
  tags: { marginTop: space.m },
});
