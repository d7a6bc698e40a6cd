import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Recipe, StepLine } from '@/core/model';
import { findDurations } from '@/core/quantities/durations';
import { isSectionHeading } from '@/core/sectionHeading';
import { isTimerLength } from '@/core/timers';
import { useHasCookingTools } from '@/hooks/useCooking';
import { useReadingStyles } from '@/hooks/useReadingStyles';
import { useBeginTimer } from '@/hooks/useTimers';
import { layout } from '@/styles/metrics';
import { t } from '@/translations';
import { formatLength } from '../timers/formatLength';
import { ListHeading, SectionTitle } from './headings';
import { ReadingButton } from './ReadingButton';
import { PaneLine } from './ReadingPane';
import { TickRow } from './TickRow';

interface StepProps {
  line: StepLine;
  number: number;
  title: string;
}

function TimerButtons({ line, number, title }: StepProps): ReactElement | null {
  const reading = useReadingStyles();
  const begin = useBeginTimer();
  const durations = findDurations(line.text).filter(({ seconds }) => isTimerLength(seconds));
  if (durations.length === 0) return null;
  const timer = { recipeId: line.recipeId, stepId: line.id, label: t('timers:stepLabel', { number, title }) };
  return (
    <View style={[layout.wrap, reading.underStep]}>
      {durations.map(({ start, seconds }) => (
        <ReadingButton
          key={start}
          isTinted
          icon="timer-outline"
          text={formatLength(seconds)}
          aria-label={t('timers:start', { length: formatLength(seconds) })}
          onPress={() => begin({ ...timer, durationSec: seconds })}
        />
      ))}
    </View>
  );
}

function Step(props: StepProps): ReactElement {
  const { line, number } = props;
  const hasTools = useHasCookingTools();
  return (
    <PaneLine id={line.id}>
      <TickRow
        line={line}
        number={number}
        parts={[{ text: line.text, isAmount: false }]}
        label={t('cooking:step', { number, text: line.text })}
      />
      {hasTools && <TimerButtons {...props} />}
    </PaneLine>
  );
}

export function StepList({ recipe }: { recipe: Recipe }): ReactElement | null {
  if (recipe.steps.length === 0) return null;
  const numbered = recipe.steps.filter(line => !isSectionHeading(line.text));
  const numbers = new Map(numbered.map((line, index) => [line, index + 1]));
  return (
    <>
      <SectionTitle name="steps" />
      {recipe.steps.map(line => {
        const number = numbers.get(line);
        return number ? (
          <Step key={line.id} line={line} number={number} title={recipe.title} />
        ) : (
          <ListHeading key={line.id} line={line} />
        );
      })}
    </>
  );
}
