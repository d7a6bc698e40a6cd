import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { Glyph, type GlyphName } from '@/components/atomic/Glyph';
import { Touchable } from '@/components/atomic/Touchable';
import type { TabRoutes } from '@/schemas/routes';
import { corner, layout, RAIL_WIDTH, space } from '@/styles/metrics';
import { t } from '@/translations';

const ICONS: Record<keyof TabRoutes, [idle: GlyphName, current: GlyphName]> = {
  Library: ['book-open-page-variant-outline', 'book-open-page-variant'],
  Import: ['tray-arrow-down', 'tray-arrow-down'],
  Tags: ['tag-outline', 'tag'],
  Settings: ['cog-outline', 'cog'],
};

/** The tabs: a bar at the foot of a phone, a rail at the side of a wide window. */
export function TabStrip({
  state,
  descriptors,
  navigation,
  insets,
  isRail,
}: BottomTabBarProps & { isRail: boolean }): ReactElement {
  const { colors } = useTheme();
  const isFocused = useIsFocused();
  const clear = isRail
    ? { paddingTop: insets.top + space.l, paddingLeft: insets.left }
    : { paddingBottom: insets.bottom };
  return (
    <View
      role="navigation"
      aria-label={t('common:mainNavigation')}
      style={[clear, { backgroundColor: colors.elevation.level1 }, !isFocused && layout.covered]}
    >
      <View role="tablist" style={isRail ? styles.rail : styles.bar}>
        {state.routes.map((route, index) => {
          const isCurrent = index === state.index;
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={isCurrent}
              onPress={() => navigation.navigate(route.name, route.params)}
              style={[styles.tab, !isRail && layout.fill]}
            >
              <View style={[styles.indicator, isCurrent && { backgroundColor: colors.primaryContainer }]}>
                <Glyph
                  name={ICONS[route.name as keyof TabRoutes][isCurrent ? 1 : 0]}
                  size={24}
                  color={colors.onPrimaryContainer}
                />
              </View>
              <Text
                variant={isCurrent ? 'labelMedium' : 'bodySmall'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.4}
              >
                {descriptors[route.key]?.options.title}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row' },
  rail: { width: RAIL_WIDTH, gap: space.xs },
  tab: { alignItems: 'center', gap: space.xs, paddingVertical: space.s },
  indicator: {
    paddingHorizontal: 18,
    paddingVertical: space.xs,
    borderRadius: corner.pill,
    overflow: 'hidden',
  },
});
