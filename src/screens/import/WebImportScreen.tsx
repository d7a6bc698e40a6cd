import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';
import { Hint } from '@/components/atomic/Hint';
import { PillButton } from '@/components/atomic/PillButton';
import { Spinner } from '@/components/atomic/ProgressLine';
import { Callout } from '@/components/molecules/Callout';
import { Field } from '@/components/molecules/Field';
import { Page } from '@/components/templates/Page';
import { findLink } from '@/core/links';
import { useAppNavigation, useRouteParams } from '@/hooks/useAppNavigation';
import { type FailedImport, usePageImport, useRecipeFromPage } from '@/hooks/usePageImport';
import { usePaste } from '@/hooks/usePaste';
import { layout } from '@/styles/metrics';
import { t } from '@/translations';
import { PasteButton } from './PasteButton';

function FailureCallout({
  url,
  failure,
  text = '',
  onRetry,
}: FailedImport & { onRetry(): void }): ReactElement {
  const navigation = useAppNavigation();
  const paste = usePaste();
  const openText = (): void => {
    paste.change({ text, sourceUrl: url });
    navigation.navigate('TextImport');
  };
  return failure === 'noRecipe' ? (
    <Callout
      tone="problem"
      icon="text-search"
      title={t('importing:noRecipe')}
      body={t('importing:noRecipeBody')}
    >
      <PillButton mode="contained" label={t('importing:openAsText')} onPress={openText} />
    </Callout>
  ) : (
    <Callout
      tone="problem"
      icon="web-off"
      title={t('importing:unreachable')}
      body={t(`importing:failure.${failure}`)}
    >
      <PillButton label={t('importing:ways.TextImport.title')} onPress={openText} />
      <PillButton label={t('common:tryAgain')} onPress={onRetry} />
    </Callout>
  );
}

export function WebImportScreen(): ReactElement {
  const navigation = useAppNavigation();
  const given = String(useRouteParams<'WebImport'>()?.url ?? '');
  const [entry, setEntry] = useState({ given, text: given, isSubmitted: given !== '' });
  if (entry.given !== given) setEntry({ given, text: given, isSubmitted: true });
  const link = findLink(entry.text);
  const existing = useRecipeFromPage(link);
  const { stage, failed, start, cancel } = usePageImport(id => navigation.replace('Review', { id }));

  const type = (text: string): void => setEntry({ given, text, isSubmitted: false });
  const submit = (): void => (link ? start(link) : setEntry({ ...entry, isSubmitted: true }));

  // A link that is already in the library waits for the cook to choose.
  const startGiven = useEffectEvent(() => given && link && !existing && start(link));
  useEffect(() => void startGiven(), [given]);

  return (
    <Page
      title={t('importing:ways.WebImport.title')}
      footer={
        stage ? (
          <PillButton mode="outlined" label={t('common:cancel')} onPress={cancel} />
        ) : (
          <PillButton mode="contained" label={t('common:import')} onPress={submit} />
        )
      }
    >
      <Hint>{t('importing:linkHint')}</Hint>
      <Field
        label={t('importing:link')}
        value={entry.text}
        onChangeText={type}
        onSubmitEditing={submit}
        error={entry.isSubmitted && !link ? t('importing:noLink') : undefined}
        autoFocus={!given}
        readOnly={stage !== null}
        inputMode="url"
        enterKeyHint="go"
        autoCapitalize="none"
        autoCorrect={false}
      />
      {stage ? (
        <View style={layout.row}>
          <Spinner label={t(`importing:${stage}`)} />
          <Hint isLive>{t(`importing:${stage}`)}</Hint>
        </View>
      ) : (
        <View style={layout.row}>
          <PasteButton onPaste={type} />
        </View>
      )}
      {failed?.url === link && <FailureCallout {...failed} onRetry={submit} />}
      {existing && !stage && (
        <Callout icon="book-check-outline" title={t('importing:alreadySaved')} body={existing.title}>
          <PillButton
            label={t('importing:openSaved')}
            onPress={() => navigation.navigate('Recipe', { id: existing.id })}
          />
        </Callout>
      )}
    </Page>
  );
}
