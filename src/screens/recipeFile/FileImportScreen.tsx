import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Heading } from '@/components/atomic/Heading';
import { Hint } from '@/components/atomic/Hint';
import { PillButton } from '@/components/atomic/PillButton';
import { Spinner } from '@/components/atomic/ProgressLine';
import { Callout } from '@/components/molecules/Callout';
import { WillLockNote } from '@/components/molecules/WillLockNote';
import { ChooseFilePage } from '@/components/templates/ChooseFilePage';
import { ColumnList } from '@/components/templates/ColumnList';
import { Page } from '@/components/templates/Page';
import { useAppNavigation, useGoToLibrary, useRouteParams } from '@/hooks/useAppNavigation';
import { type PreviewRow, useFileImport, useIsInLibrary } from '@/hooks/useFileImport';
import { layout, space } from '@/styles/metrics';
import { t } from '@/translations';

function TitleRow({ id, title }: PreviewRow): ReactElement {
  const isCopy = useIsInLibrary(id);
  return (
    <View style={styles.row}>
      <Text variant="bodyLarge">{title}</Text>
      {isCopy && <Hint>{t('sharing:willBeCopy')}</Hint>}
    </View>
  );
}

export function FileImportScreen(): ReactElement {
  const { chosen, isImporting, failure, run } = useFileImport(useRouteParams<'FileImport'>()?.uri);
  const navigation = useAppNavigation();
  const goToLibrary = useGoToLibrary();
  const title = t('sharing:fileImportTitle');

  if (!chosen.content) {
    const invitation = {
      icon: 'file-import-outline',
      title: t('sharing:fileInvitation'),
      body: t('sharing:fileHint'),
    } as const;
    return <ChooseFilePage title={title} invitation={invitation} chosen={chosen} />;
  }

  const { rows } = chosen.content;
  const importAll = async (): Promise<void> => {
    if ((await run()) && navigation.isFocused()) goToLibrary();
  };
  return (
    <Page
      title={title}
      scrolls={false}
      footer={
        <>
          {failure && <Callout tone="problem" icon="file-alert-outline" {...failure} />}
          {isImporting && <Spinner label={t('sharing:importing')} />}
          <View style={layout.row}>
            <PillButton label={t('common:chooseFile')} disabled={isImporting} onPress={chosen.choose} />
            <PillButton
              mode="contained"
              label={t('common:import')}
              disabled={isImporting}
              onPress={importAll}
              style={layout.fill}
            />
          </View>
        </>
      }
    >
      <ColumnList
        items={rows}
        header={
          <>
            <Heading level={2}>{t('sharing:inFile', { count: rows.length })}</Heading>
            <WillLockNote adding={rows.length} />
          </>
        }
        renderRow={row => <TitleRow {...row} />}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.m },
});
