import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { useNextNotice } from '@/hooks/useNextNotice';
import { corner, layout, space } from '@/styles/metrics';
import { t } from '@/translations';
import { IconAction } from '../atomic/IconAction';

/** Floats over the content just above it, so it never hides a page's pinned action or the tabs. */
export function NoticeBar({ clearance }: { clearance: number }): ReactElement {
  const { colors } = useTheme();
  const notice = useNextNotice();
  return (
    <View aria-live="polite" style={styles.anchor}>
      {notice && (
        <View
          style={[styles.notice, { backgroundColor: colors.inverseSurface, bottom: clearance + space.s }]}
        >
          <Text variant="bodyMedium" style={[layout.fill, styles.text, { color: colors.inverseOnSurface }]}>
            {notice.text}
          </Text>
          <IconAction
            icon="close"
            label={t('common:dismiss')}
            color={colors.inverseOnSurface}
            onPress={notice.dismiss}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: { alignItems: 'center', zIndex: 1 },
  notice: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    width: '94%',
    maxWidth: 520,
    paddingLeft: space.l,
    borderRadius: corner.field,
  },
  text: { paddingVertical: space.m },
});
