import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { FREE_RECIPE_LIMIT } from '@/core/access';
import { useSavedRecipes } from '@/hooks/useLibraryList';
import { layout } from '@/styles/metrics';
import { t } from '@/translations';
import { Hint } from '../atomic/Hint';
import { PillButton } from '../atomic/PillButton';
import { DialogFrame } from './DialogFrame';

const PAGE_SIZE = 200;

/** The recipes past the free limit, the nearest to it first. */
export function WillLockDialog({ onClose }: { onClose(): void }): ReactElement {
  const overLimit = useSavedRecipes().slice(FREE_RECIPE_LIMIT);
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  return (
    <DialogFrame
      title={t('premium:willLockTitle', { count: overLimit.length })}
      onClose={onClose}
      actions={<PillButton label={t('common:close')} onPress={onClose} />}
    >
      <Hint>{t('premium:willLockHint', { limit: FREE_RECIPE_LIMIT })}</Hint>
      {/* Focusable, so that the keyboard can scroll it. */}
      <View role="list" tabIndex={0} style={layout.stack}>
        {overLimit.slice(0, shownCount).map(({ id, title }) => (
          <Text key={id} role="listitem" variant="bodyLarge">
            {title}
          </Text>
        ))}
      </View>
      {overLimit.length > shownCount && (
        <PillButton label={t('premium:showMore')} onPress={() => setShownCount(shownCount + PAGE_SIZE)} />
      )}
    </DialogFrame>
  );
}
