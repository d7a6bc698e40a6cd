import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { Glyph } from '@/components/atomic/Glyph';
import { Heading } from '@/components/atomic/Heading';
import { Hint } from '@/components/atomic/Hint';
import { PillButton } from '@/components/atomic/PillButton';
import { ProgressLine } from '@/components/atomic/ProgressLine';
import { ColumnList } from '@/components/templates/ColumnList';
import { Page } from '@/components/templates/Page';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { BookmarkQueue } from '@/hooks/useBookmarks';
import type { BookmarkJob } from '@/store/bookmarks/slice';
import { layout, space } from '@/styles/metrics';
import { t } from '@/translations';

const MARKS = {
  pending: { icon: 'clock-outline', ink: 'onSurfaceVariant' },
  running: { icon: 'progress-download', ink: 'primary' },
  done: { icon: 'check-circle', ink: 'primary' },
  failed: { icon: 'alert-circle-outline', ink: 'secondary' },
} as const;

function JobRow({ title, state, error }: BookmarkJob): ReactElement {
  const color = useTheme().colors[MARKS[state].ink];
  return (
    <View style={[layout.row, styles.job]}>
      <View style={layout.fill}>
        <Text variant="bodyLarge">{title}</Text>
        {error && <Hint>{error}</Hint>}
      </View>
      <Text variant="labelLarge" style={{ color }}>
        {t(`bookmarks:state.${state}`)}
      </Text>
      <Glyph name={MARKS[state].icon} size={22} color={color} />
    </View>
  );
}

export function QueueProgress({
  queue,
  onChooseFile,
}: {
  queue: BookmarkQueue;
  onChooseFile(): void;
}): ReactElement {
  const navigation = useAppNavigation();
  const { jobs, isRunning } = queue;
  const done = jobs.filter(job => job.state === 'done').length;
  const failed = jobs.filter(job => job.state === 'failed').length;
  const progress = t('bookmarks:progress', { finished: done + failed, total: jobs.length });
  return (
    <Page
      title={t('bookmarks:title')}
      scrolls={false}
      footer={
        <View style={layout.row}>
          {isRunning ? (
            <PillButton label={t('common:cancel')} onPress={queue.cancel} />
          ) : (
            <PillButton label={t('common:chooseFile')} onPress={onChooseFile} />
          )}
          <PillButton
            mode="contained"
            label={t('bookmarks:review')}
            disabled={done === 0}
            onPress={() => navigation.navigate('Drafts')}
            style={layout.fill}
          />
        </View>
      }
    >
      <ColumnList
        items={jobs}
        header={
          <>
            <Heading level={2}>{progress}</Heading>
            <ProgressLine share={(done + failed) / jobs.length} label={progress} />
            <View style={layout.row}>
              <Hint isLive={!isRunning} style={layout.fill}>
                {t('bookmarks:tally', { done, failed })}
              </Hint>
              {!isRunning && failed > 0 && (
                <PillButton mode="outlined" label={t('bookmarks:retry')} onPress={queue.retry} />
              )}
            </View>
            {isRunning && <Hint>{t('bookmarks:keepsGoing')}</Hint>}
          </>
        }
        renderRow={job => <JobRow {...job} />}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  job: { paddingVertical: space.m },
});
