import type { ReactElement } from 'react';
import { useTheme } from 'react-native-paper';
import type { LineContent } from '@/core/recipes';
import { useReadingStyles } from '@/hooks/useReadingStyles';
import { t } from '@/translations';
import { PaneLine } from './ReadingPane';
import { ReadingText } from './ReadingText';

export function SectionTitle({ name }: { name: 'ingredients' | 'steps' | 'notes' }): ReactElement {
  const { colors } = useTheme();
  const reading = useReadingStyles();
  return (
    <PaneLine id={name} style={reading.section}>
      <ReadingText kind="heading" color={colors.primary}>
        {t(`cooking:${name}`)}
      </ReadingText>
    </PaneLine>
  );
}

/** A heading within a list, such as "For the sauce:". */
export function ListHeading({ line }: { line: LineContent }): ReactElement {
  return (
    <PaneLine id={line.id}>
      <ReadingText kind="subheading">{line.text}</ReadingText>
    </PaneLine>
  );
}
