import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppNavigation, useGoToLibrary } from '@/hooks/useAppNavigation';
import { layout, space } from '@/styles/metrics';
import { t } from '@/translations';
import { Heading } from '../atomic/Heading';
import { IconAction } from '../atomic/IconAction';
import { NoticeBar } from '../organisms/NoticeBar';

interface Props {
  /** The page's level-1 heading. Leave it out when the content has its own. */
  title?: string;
  /** A tab has a large plain heading; any other page has a tinted bar with Back. */
  isTab?: boolean;
  /** Icon actions at the end of the bar. */
  actions?: ReactNode;
  /** Pinned to the foot, above the keyboard. */
  footer?: ReactNode;
  /** By default the content scrolls in a reading column. Turn it off to bring your own list or scroll view. */
  scrolls?: boolean;
  children: ReactNode;
}

export function Page({ title, isTab, actions, footer, scrolls = true, children }: Props): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const navigation = useAppNavigation();
  const goToLibrary = useGoToLibrary();
  const isFocused = useIsFocused();
  const sides = { paddingLeft: isTab ? 0 : insets.left, paddingRight: insets.right };
  return (
    <View style={[layout.fill, { backgroundColor: colors.background }, !isFocused && layout.covered]}>
      <KeyboardAvoidingView role="main" behavior="padding" style={layout.fill}>
        <View
          style={[sides, { paddingTop: insets.top }, !isTab && { backgroundColor: colors.primaryContainer }]}
        >
          <View style={[styles.bar, isTab && styles.tabBar, isTab && scrolls && layout.readingColumn]}>
            {!isTab && (
              <IconAction
                icon="arrow-left"
                label={t('common:back')}
                onPress={() => (navigation.canGoBack() ? navigation.goBack() : goToLibrary())}
              />
            )}
            <View style={layout.fill}>
              {title !== undefined && (
                <Heading level={1} numberOfLines={1} style={!isTab && styles.barTitle}>
                  {title}
                </Heading>
              )}
            </View>
            {actions}
          </View>
        </View>
        <View style={[layout.fill, sides, !isTab && !footer && { paddingBottom: insets.bottom }]}>
          {scrolls ? <PageScroll>{children}</PageScroll> : children}
        </View>
        {isFocused && <NoticeBar clearance={isTab || footer ? 0 : insets.bottom} />}
        {footer && (
          <View
            style={[
              sides,
              styles.footer,
              { borderColor: colors.outlineVariant, paddingBottom: isTab ? 0 : insets.bottom },
            ]}
          >
            <View style={[layout.readingColumn, styles.footerContent]}>{footer}</View>
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

export function PageScroll({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      // The keyboard can scroll a page that has nothing else to focus.
      tabIndex={Platform.OS === 'web' ? 0 : undefined}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[layout.readingColumn, styles.content]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: 56,
    paddingHorizontal: space.s,
  },
  tabBar: { minHeight: 60, paddingTop: space.s, paddingLeft: space.l },
  barTitle: { fontSize: 20, lineHeight: 28 },
  content: { flexGrow: 1, gap: space.l, padding: space.l },
  footer: { borderTopWidth: StyleSheet.hairlineWidth },
  footerContent: { gap: space.s, paddingHorizontal: space.l, paddingVertical: space.s },
});
