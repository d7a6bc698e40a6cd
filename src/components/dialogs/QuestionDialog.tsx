import type { ReactElement } from 'react';
import { Text } from 'react-native-paper';
import { t } from '@/translations';
import { PillButton } from '../atomic/PillButton';
import { DialogFrame } from './DialogFrame';

interface Props {
  title: string;
  body: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm(): unknown;
  onClose(): void;
}

/** Asks before something that cannot be taken back. It closes itself on either answer. */
export function QuestionDialog({
  title,
  body,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onClose,
}: Props): ReactElement {
  const confirm = (): void => {
    onClose();
    onConfirm();
  };
  return (
    <DialogFrame
      title={title}
      onClose={onClose}
      actions={
        <>
          <PillButton label={cancelLabel ?? t('common:cancel')} onPress={onClose} />
          <PillButton label={confirmLabel} mode="contained" onPress={confirm} />
        </>
      }
    >
      <Text variant="bodyLarge">{body}</Text>
    </DialogFrame>
  );
}
