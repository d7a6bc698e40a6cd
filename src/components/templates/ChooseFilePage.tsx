import type { ReactElement } from 'react';
import type { ChosenFile } from '@/hooks/useChosenFile';
import { t } from '@/translations';
import type { GlyphName } from '../atomic/Glyph';
import { PillButton } from '../atomic/PillButton';
import { Spinner } from '../atomic/ProgressLine';
import { Callout } from '../molecules/Callout';
import { EmptyState } from '../molecules/EmptyState';
import { Page } from './Page';

interface Props {
  title: string;
  invitation: { icon: GlyphName; title: string; body: string };
  chosen: ChosenFile<unknown>;
}

/** The first step of an import from a file. */
export function ChooseFilePage({ title, invitation, chosen }: Props): ReactElement {
  const { problem, isReading, choose } = chosen;
  return (
    <Page
      title={title}
      footer={
        <PillButton mode="contained" label={t('common:chooseFile')} disabled={isReading} onPress={choose} />
      }
    >
      {problem && <Callout tone="problem" icon="file-alert-outline" {...problem} />}
      <EmptyState {...invitation}>{isReading && <Spinner label={t('sharing:reading')} />}</EmptyState>
    </Page>
  );
}
