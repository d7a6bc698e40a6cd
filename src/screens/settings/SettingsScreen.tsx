import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { Hint } from '@/components/atomic/Hint';
import { Section } from '@/components/molecules/Section';
import { Page } from '@/components/templates/Page';
import { t } from '@/translations';
import { ExportSection } from './ExportSection';
import { PremiumSection } from './PremiumSection';
import { SyncSection } from './SyncSection';
import { TextSizeSection } from './TextSizeSection';

export function SettingsScreen(): ReactElement {
  return (
    <Page isTab title={t('settings:title')}>
      <PremiumSection />
      <TextSizeSection />
      <SyncSection />
      <ExportSection />
      <Section title={t('settings:about')}>
        <Hint>{t('settings:aboutBody', { version: Constants.expoConfig?.version ?? '' })}</Hint>
      </Section>
    </Page>
  );
}
