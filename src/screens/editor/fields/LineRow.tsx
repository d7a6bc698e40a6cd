import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useTheme } from 'react-native-paper';
import { Glyph } from '@/components/atomic/Glyph';
import { IconAction } from '@/components/atomic/IconAction';
import type { ImportSource } from '@/core/importing/types';
import { type ListName, setLineText } from '@/core/lineRepairs';
import { isSectionHeading } from '@/core/sectionHeading';
import { serif } from '@/styles/fonts';
import { corner, space, TAP_TARGET } from '@/styles/metrics';
import { t } from '@/translations';
import type { ChangeSheet } from '../useSheetEditor';
import { DoubtNote } from './DoubtNote';
import { GrowingInput } from './GrowingInput';
import { LineRepairs } from './LineRepairs';
import type { LineDrag } from './useLineDrag';

export interface ListControls {
  list: ListName;
  change: ChangeSheet;
  drag: LineDrag;
  expand(id: string | null): void;
  /** An id for a new line, which takes the focus when it appears. */
  newFocusedId(): string;
}

interface Props {
  id: string;
  text: string;
  index: number;
  isLast: boolean;
  isExpanded: boolean;
  takesFocus: boolean;
  /** Where a line being dragged would land. */
  dropEdge: 'top' | 'bottom' | undefined;
  source: ImportSource | null;
  controls: ListControls;
}

function DragHandle({
  onPull,
  onDrop,
}: {
  onPull(distance: number): void;
  onDrop(distance: number | null): void;
}): ReactElement {
  const { colors } = useTheme();
  // The handle moves with its row, so the distance is taken from the window.
  const [start, setStart] = useState(0);
  const pan = Gesture.Pan()
    .runOnJS(true)
    .minDistance(2)
    .onBegin(event => setStart(event.absoluteY))
    .onUpdate(event => onPull(event.absoluteY - start))
    .onEnd((event, isDone) => onDrop(isDone ? event.absoluteY - start : null));
  return (
    <GestureDetector gesture={pan}>
      <View testID="drag-handle" collapsable={false} style={styles.handle}>
        <Glyph name="drag-vertical" size={24} color={colors.outline} />
      </View>
    </GestureDetector>
  );
}

export function LineRow({
  id,
  text,
  index,
  isLast,
  isExpanded,
  takesFocus,
  dropEdge,
  source,
  controls,
}: Props): ReactElement {
  const { colors } = useTheme();
  const { list, change, drag, expand, newFocusedId } = controls;
  const [cursor, setCursor] = useState(0);
  const [pulled, setPulled] = useState(0);
  const [isChecked, setIsChecked] = useState(false);
  const doubt = isChecked ? undefined : source?.doubts[id];
  const label = t(`editor:${list}.line`, { number: index + 1 });
  const type = (typed: string): void =>
    change(
      sheet => setLineText(sheet, { list, id }, typed, newFocusedId),
      typed.includes('\n') ? undefined : id,
    );

  return (
    <View
      onLayout={event => drag.measure(id, event.nativeEvent.layout.height)}
      style={[
        styles.row,
        (isExpanded || pulled !== 0) && { backgroundColor: colors.elevation.level2 },
        pulled !== 0 && { zIndex: 1, opacity: 0.9, transform: [{ translateY: pulled }] },
      ]}
    >
      <View style={styles.line}>
        <DragHandle
          onPull={distance => {
            setPulled(distance);
            drag.hover(id, distance);
          }}
          onDrop={distance => {
            setPulled(0);
            drag.drop(id, distance);
          }}
        />
        <GrowingInput
          aria-label={label}
          placeholder={index === 0 ? t(`editor:${list}.example`) : undefined}
          autoFocus={takesFocus}
          value={text}
          onChangeText={type}
          onSelectionChange={event => setCursor(event.nativeEvent.selection.start)}
          style={[
            isSectionHeading(text) && serif.semibold,
            doubt && { backgroundColor: colors.secondaryContainer, borderColor: colors.secondary },
          ]}
        />
        <IconAction
          icon={isExpanded ? 'chevron-up' : 'dots-vertical'}
          label={t('editor:lineActions', { line: label })}
          expanded={isExpanded}
          onPress={() => expand(isExpanded ? null : id)}
        />
      </View>
      {doubt && source && (
        <DoubtNote doubt={doubt} images={source.images} onChecked={() => setIsChecked(true)} />
      )}
      {isExpanded && (
        <LineRepairs
          address={{ list, id }}
          text={text}
          index={index}
          isLast={isLast}
          cursor={cursor}
          change={change}
        />
      )}
      {dropEdge && <View style={[styles.dropMark, { backgroundColor: colors.primary, [dropEdge]: -1 }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -space.s, paddingVertical: space.xs, borderRadius: corner.field },
  line: { flexDirection: 'row', alignItems: 'flex-start' },
  handle: {
    width: 36,
    height: TAP_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    cursor: 'pointer',
  },
  dropMark: { position: 'absolute', left: 0, right: 0, height: 3, borderRadius: corner.pill },
});
