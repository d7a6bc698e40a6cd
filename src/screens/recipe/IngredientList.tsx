import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import type { IngredientLine, Recipe } from '@/core/model';
import { scaleLine } from '@/core/quantities/scale';
import { isSectionHeading } from '@/core/sectionHeading';
import { useMultiplier } from '@/hooks/useCooking';
import { t } from '@/translations';
import { ListHeading, SectionTitle } from './headings';
import { MultiplierControl } from './MultiplierControl';
import { PaneLine } from './ReadingPane';
import { ReadingText } from './ReadingText';
import { TickRow } from './TickRow';

function Ingredient({ line }: { line: IngredientLine }): ReactElement {
  const { colors } = useTheme();
  const [multiplier] = useMultiplier(line.recipeId);
  const { parts, isUnscaled } = scaleLine(line.text, multiplier);
  return (
    <PaneLine id={line.id} style={[styles.ruled, { borderColor: colors.outlineVariant }]}>
      <TickRow line={line} parts={parts}>
        {isUnscaled && (
          <ReadingText kind="small" color={colors.secondary}>
            {t('cooking:notScaled')}
          </ReadingText>
        )}
      </TickRow>
    </PaneLine>
  );
}

export function IngredientList({ recipe }: { recipe: Recipe }): ReactElement | null {
  if (recipe.ingredients.length === 0) return null;
  return (
    <>
      <SectionTitle name="ingredients" />
      <MultiplierControl recipeId={recipe.id} />
      {recipe.ingredients.map(line =>
        isSectionHeading(line.text) ? (
          <ListHeading key={line.id} line={line} />
        ) : (
          <Ingredient key={line.id} line={line} />
        ),
      )}
    </>
  );
}

const styles = StyleSheet.create({
  ruled: { borderBottomWidth: StyleSheet.hairlineWidth },
});
