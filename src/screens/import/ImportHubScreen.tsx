import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { Glyph } from '@/components/atomic/Glyph';
import { Hint } from '@/components/atomic/Hint';
import { Touchable } from '@/components/atomic/Touchable';
import { Page } from '@/components/templates/Page';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { corner, layout, space } from '@/styles/metrics';
import { PLATE_COLORS } from '@/styles/themes';
import { t } from '@/translations';
import { WAYS_IN } from './waysIn';

export function ImportHubScreen(): ReactElement {
  const { dark, colors } = useTheme();
  const navigation = useAppNavigation();
  return (
    <Page isTab title={t('common:import')}>
      <View style={styles.grid}>
        {WAYS_IN.map(({ route, icon }, index) => {
          const tint = PLATE_COLORS[dark ? 'dark' : 'light'][index];
          return (
            <Touchable
              key={route}
              aria-label={t(`importing:ways.${route}.title`)}
              accessibilityHint={t(`importing:ways.${route}.detail`)}
              onPress={() => navigation.navigate(route)}
              style={[styles.way, { borderColor: colors.outlineVariant }]}
            >
              <View style={[styles.disc, { backgroundColor: tint?.ground }]}>
                <Glyph name={icon} size={28} color={tint?.ink} />
              </View>
              <View style={layout.fill}>
                <Text variant="titleMedium">{t(`importing:ways.${route}.title`)}</Text>
                <Hint>{t(`importing:ways.${route}.detail`)}</Hint>
              </View>
            </Touchable>
          );
        })}
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.m },
  way: {
    flexDirection: 'row',
    alignItems: 'center',
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 300,
    gap: space.l,
    padding: space.l,
    borderWidth: 1,
    borderRadius: corner.card,
  },
  disc: { padding: space.m, borderRadius: corner.pill },
});
