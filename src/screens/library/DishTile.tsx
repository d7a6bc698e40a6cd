import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { Glyph, type GlyphName } from '@/components/atomic/Glyph';
import { Stars } from '@/components/atomic/Stars';
import { TagPill } from '@/components/atomic/TagPill';
import { Touchable } from '@/components/atomic/Touchable';
import { DishPicture } from '@/components/molecules/DishPicture';
import type { RecipeSummary, Tag } from '@/core/model';
import { useIsLocked } from '@/hooks/useLibraryList';
import { useTagsOf } from '@/hooks/useTagList';
import { corner, space } from '@/styles/metrics';
import { t } from '@/translations';
import { formatMinutes } from '@/translations/formats';

/** How many tags fit whole on one line, by estimate, with room left for "+2". The first always shows. */
function countFitting(tags: readonly Tag[], room: number): number {
  let used = 0;
  const overflowing = tags.findIndex(({ name }, index) => {
    used += 32 + name.length * 6.2;
    return used + (index < tags.length - 1 ? 18 : 0) > room;
  });
  return overflowing < 0 ? tags.length : Math.max(1, overflowing);
}

interface Props {
  recipe: RecipeSummary;
  width: number;
  /** Undefined outside multi-select. */
  isSelected: boolean | undefined;
  onOpen(id: string, isLocked: boolean): void;
  onToggle(id: string): void;
}

function Badge({
  icon,
  color,
  side,
}: {
  icon: GlyphName;
  color: string;
  side: 'left' | 'right';
}): ReactElement {
  return (
    <View style={[styles.badge, { backgroundColor: useTheme().colors.surface, [side]: space.s }]}>
      <Glyph name={icon} size={22} color={color} />
    </View>
  );
}

export function DishTile({ recipe, width, isSelected, onOpen, onToggle }: Props): ReactElement {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { id, title, rating, servings, photoPath } = recipe;
  const isLocked = useIsLocked(id);
  const tags = useTagsOf(recipe.tagIds);
  const shownTags = countFitting(tags, (width - 30) / fontScale);
  const isSelecting = isSelected !== undefined;
  const minutes = (recipe.prepMin ?? 0) + (recipe.cookMin ?? 0);
  const name = [
    title,
    isLocked && t('library:locked'),
    rating > 0 && t('common:stars', { count: rating }),
    ...tags.map(tag => tag.name),
  ];
  const timeOrServings = minutes > 0 ? formatMinutes(minutes) : servings && t('library:serves', { servings });

  return (
    <Touchable
      role={isSelecting ? 'checkbox' : 'link'}
      aria-checked={isSelected}
      aria-label={name.filter(Boolean).join(', ')}
      onPress={() => (isSelecting ? onToggle(id) : onOpen(id, isLocked))}
      onLongPress={() => onToggle(id)}
      style={[
        styles.tile,
        isSelected
          ? { borderColor: colors.primary, backgroundColor: colors.elevation.level3 }
          : { borderColor: colors.outlineVariant },
      ]}
    >
      <DishPicture
        title={title}
        photoPath={photoPath}
        height={Math.min(220, Math.round(width * 0.76))}
        style={isLocked && styles.faded}
      />
      {isLocked && <Badge icon="lock" color={colors.secondary} side="right" />}
      {isSelecting && (
        <Badge icon={isSelected ? 'check-circle' : 'circle-outline'} color={colors.primary} side="left" />
      )}
      {/* One height for every tile keeps the grid even, and spares the list from measuring. */}
      <View style={[styles.words, { height: 28 + 82 * fontScale }]}>
        <View style={styles.top}>
          <Text variant="titleMedium" numberOfLines={2} style={styles.title}>
            {title}
          </Text>
          <View style={styles.tags}>
            {tags.slice(0, shownTags).map(tag => (
              <TagPill key={tag.id} tag={tag} isSmall />
            ))}
            {tags.length > shownTags && <Text variant="bodySmall">+{tags.length - shownTags}</Text>}
          </View>
        </View>
        <View style={styles.facts}>
          <Text
            variant="bodySmall"
            numberOfLines={1}
            style={{ color: colors.onSurfaceVariant, flexShrink: 1 }}
          >
            {timeOrServings || ''}
          </Text>
          {rating > 0 && <Stars rating={rating} />}
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { margin: 6, borderWidth: 1, borderRadius: corner.card, overflow: 'hidden' },
  faded: { opacity: 0.45 },
  badge: { position: 'absolute', top: space.s, padding: 5, borderRadius: corner.pill },
  words: { justifyContent: 'space-between', paddingHorizontal: 10, paddingVertical: space.s },
  top: { gap: space.xs },
  title: { lineHeight: 21 },
  tags: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  facts: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: space.xs },
});
