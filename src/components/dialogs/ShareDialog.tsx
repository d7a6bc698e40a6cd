import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import type { Sheet } from '@/core/sharing/sheet';
import { useRecipeExport } from '@/hooks/useRecipeExport';
import { useLockedAmong, useRecipeSharing } from '@/hooks/useRecipeSharing';
import { reasonOf } from '@/store/failureText';
import { t } from '@/translations';
import { Hint } from '../atomic/Hint';
import { PillButton } from '../atomic/PillButton';
import { Callout } from '../molecules/Callout';
import { ListRow } from '../molecules/ListRow';
import { ImageCard } from '../organisms/ImageCard';
import { DialogFrame } from './DialogFrame';

const WAYS = [
  { way: 'message', icon: 'message-text-outline' },
  { way: 'email', icon: 'email-outline' },
  { way: 'print', icon: 'printer-outline' },
  { way: 'image', icon: 'image-outline' },
  { way: 'link', icon: 'link-variant' },
  { way: 'file', icon: 'file-export-outline' },
] as const;

type Way = (typeof WAYS)[number]['way'];

/** Several recipes go as one file. It stays open meanwhile: iOS shows no share sheet over a closing dialog. */
export function ShareDialog({ ids, onClose }: { ids: readonly string[]; onClose(): void }): ReactElement {
  const sharing = useRecipeSharing(ids[0] ?? '');
  const shareFile = useRecipeExport('share');
  const locked = useLockedAmong(ids);
  const [busyWay, setBusyWay] = useState<Way | null>(null);
  const [failure, setFailure] = useState<string | null>(null);
  const [cardSheet, setCardSheet] = useState<Sheet | null>(null);

  const fail = (error: unknown): void => {
    setBusyWay(null);
    setCardSheet(null);
    setFailure(t('sharing:notShared', { reason: reasonOf(error) }));
  };
  const start = (way: Way): void => {
    if (busyWay) return;
    setBusyWay(way);
    setFailure(null);
    if (way === 'image') sharing.read().then(setCardSheet, fail);
    else (way === 'file' ? shareFile(ids) : sharing[way]()).then(onClose, fail);
  };
  const shareCard = (title: string, card: View | null): void => {
    if (card) sharing.image(title, card).then(onClose, fail);
    else fail(t('sharing:tooLongForImage'));
  };

  return (
    <DialogFrame
      title={t('sharing:shareTitle', { count: ids.length })}
      onClose={onClose}
      actions={<PillButton label={t('common:cancel')} onPress={onClose} />}
    >
      {failure && <Hint isError>{failure}</Hint>}
      {locked > 0 && <Callout icon="lock-outline" title={t('sharing:lockedStayOut', { count: locked })} />}
      <View>
        {WAYS.filter(({ way }) => ids.length === 1 || way === 'file').map(({ way, icon }) => {
          const lacksLink = way === 'link' && !sharing.hasLink;
          const detail = t(lacksLink ? 'sharing:noSource' : `sharing:ways.${way}.detail`);
          return (
            <ListRow
              key={way}
              icon={icon}
              title={t(`sharing:ways.${way}.title`)}
              detail={busyWay === way ? t('sharing:preparing') : detail}
              disabled={lacksLink || locked === ids.length}
              onPress={() => start(way)}
            />
          );
        })}
      </View>
      <Hint>{t('sharing:ratingsStayPrivate')}</Hint>
      {cardSheet && <ImageCard sheet={cardSheet} onDrawn={card => shareCard(cardSheet.title, card)} />}
    </DialogFrame>
  );
}
