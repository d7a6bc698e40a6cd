import { type ReactElement, useState } from 'react';
import { type Control, useController, type UseFormGetValues } from 'react-hook-form';
import { View } from 'react-native';
import { Hint } from '@/components/atomic/Hint';
import { PillButton } from '@/components/atomic/PillButton';
import { Section } from '@/components/molecules/Section';
import type { ImportSource } from '@/core/importing/types';
import { appendLine, type ListName, moveLineTo } from '@/core/lineRepairs';
import type { EditorValues } from '@/schemas/recipeForm';
import { newId } from '@/services/newId';
import { layout } from '@/styles/metrics';
import { t } from '@/translations';
import type { ChangeSheet } from '../useSheetEditor';
import { LineRow, type ListControls } from './LineRow';
import { useLineDrag } from './useLineDrag';

interface Props {
  list: ListName;
  control: Control<EditorValues>;
  getValues: UseFormGetValues<EditorValues>;
  change: ChangeSheet;
  source: ImportSource | null;
}

/** The list is one form value, and each row gets plain props, so a keystroke draws only its own row again. */
export function LinesField({ list, control, getValues, change, source }: Props): ReactElement {
  const { field, fieldState } = useController({ control, name: list });
  const lines = field.value;
  const [expandedId, setExpandedId] = useState<string | null>(null);
  const [focusId, setFocusId] = useState<string | null>(null);
  const [drag, landing] = useLineDrag(
    () => getValues(list).map(line => line.id),
    (id, position) => change(sheet => moveLineTo(sheet, { list, id }, position)),
  );
  const newFocusedId = (): string => {
    const id = newId();
    setFocusId(id);
    return id;
  };
  const controls: ListControls = { list, change, drag, expand: setExpandedId, newFocusedId };
  const dropEdge =
    landing && landing.to !== landing.from ? (landing.to < landing.from ? 'top' : 'bottom') : undefined;

  return (
    <Section title={t(`editor:${list}.title`)}>
      <View>
        {lines.map(({ id, text }, index) => (
          <LineRow
            key={id}
            id={id}
            text={text}
            index={index}
            isLast={index === lines.length - 1}
            isExpanded={id === expandedId}
            takesFocus={id === focusId}
            dropEdge={landing?.to === index ? dropEdge : undefined}
            source={source}
            controls={controls}
          />
        ))}
      </View>
      {fieldState.error && <Hint isError>{fieldState.error.message}</Hint>}
      <View style={layout.row}>
        <PillButton
          icon="plus"
          label={t(`editor:${list}.add`)}
          onPress={() => change(sheet => appendLine(sheet, list, { id: newFocusedId(), text: '' }))}
        />
      </View>
    </Section>
  );
}
