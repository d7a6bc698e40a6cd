import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { Callout } from '@/components/molecules/Callout';
import { ListRow } from '@/components/molecules/ListRow';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLibraryCounts } from '@/hooks/useLibraryList';
import { corner, READING_WIDTH, space } from '@/styles/metrics';
import { t } from '@/translations';
import { LimitBanner } from './LimitBanner';
import { TimersBanner } from './TimersBanner';

export function LibraryBanners(): ReactElement {
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const { drafts, damaged } = useLibraryCounts();
  return (
    <View style={styles.banners}>
      {damaged > 0 && (
        <Callout
          icon="alert-outline"
          tone="problem"
          title={t('library:damaged', { count: damaged })}
          body={t('library:damagedDetail')}
        />
      )}
      <TimersBanner />
      <LimitBanner />
      {drafts > 0 && (
        <View style={[styles.drafts, { backgroundColor: colors.tertiaryContainer }]}>
          <ListRow
            icon="text-box-edit-outline"
            title={t('library:toReview', { count: drafts })}
            onPress={() => navigation.navigate('Drafts')}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banners: { gap: space.s, maxWidth: READING_WIDTH, marginHorizontal: 6, marginBottom: space.xs },
  drafts: { paddingHorizontal: space.l, borderRadius: corner.card },
});
