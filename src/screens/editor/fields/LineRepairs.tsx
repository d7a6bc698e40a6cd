import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChoicePill } from '@/components/atomic/ChoicePill';
import type { GlyphName } from '@/components/atomic/Glyph';
import {
  type LineAddress,
  makeTitle,
  mergeWithNext,
  moveLineTo,
  moveToNotes,
  moveToOtherList,
  otherList,
  removeLine,
  type Sheet,
  splitLine,
  toggleHeading,
} from '@/core/lineRepairs';
import { LIMITS } from '@/core/model';
import { isSectionHeading } from '@/core/sectionHeading';
import { newId } from '@/services/newId';
import { layout, space } from '@/styles/metrics';
import { t } from '@/translations';
import type { ChangeSheet } from '../useSheetEditor';

interface Props {
  address: LineAddress;
  text: string;
  index: number;
  isLast: boolean;
  cursor: number;
  change: ChangeSheet;
}

type Repair = [
  icon: GlyphName,
  label: string,
  apply: (sheet: Sheet, address: LineAddress) => Sheet,
  isPossible: boolean,
];

export function LineRepairs({ address, text, index, isLast, cursor, change }: Props): ReactElement {
  const hasText = text.trim() !== '';
  const isHeading = isSectionHeading(text);
  const repairs: Repair[] = [
    ['arrow-up', t('editor:moveUp'), sheet => moveLineTo(sheet, address, index - 1), index > 0],
    ['arrow-down', t('editor:moveDown'), sheet => moveLineTo(sheet, address, index + 1), !isLast],
    ['call-merge', t('editor:merge'), mergeWithNext, !isLast],
    ['call-split', t('editor:split'), sheet => splitLine(sheet, address, cursor, newId), hasText],
    ['swap-vertical', t(`editor:${otherList(address.list)}.moveHere`), moveToOtherList, hasText],
    ['note-text-outline', t('editor:moveToNotes'), moveToNotes, hasText],
    [
      'format-header-pound',
      t(isHeading ? 'editor:unmakeHeading' : 'editor:makeHeading'),
      toggleHeading,
      isHeading || isSectionHeading(`${text.trim()}:`),
    ],
    ['format-title', t('editor:makeTitle'), makeTitle, hasText && text.length <= LIMITS.titleLength],
    ['delete-outline', t('editor:deleteLine'), removeLine, true],
  ];
  return (
    <View style={[layout.wrap, styles.repairs]}>
      {repairs.map(([icon, label, apply, isPossible]) => (
        <ChoicePill
          key={icon}
          icon={icon}
          label={label}
          disabled={!isPossible}
          onPress={() => change(sheet => apply(sheet, address))}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  repairs: { rowGap: 0, paddingHorizontal: space.s, paddingTop: space.xs },
});
