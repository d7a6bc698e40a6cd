import { type ReactElement, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { Glyph } from '@/components/atomic/Glyph';
import { Touchable } from '@/components/atomic/Touchable';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { corner, layout, space } from '@/styles/metrics';
import { t } from '@/translations';
import { WAYS_IN } from '../import/waysIn';

export function AddDial(): ReactElement {
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      {isOpen && (
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={() => setIsOpen(false)}
          style={[StyleSheet.absoluteFill, { backgroundColor: `${colors.background}EB` }]}
        />
      )}
      <View style={styles.dial}>
        <Touchable
          aria-label={t('library:addMenu')}
          aria-expanded={isOpen}
          onPress={() => setIsOpen(!isOpen)}
          style={[styles.round, styles.main, { backgroundColor: colors.primaryContainer }]}
        >
          <Glyph name={isOpen ? 'close' : 'plus'} size={26} color={colors.onPrimaryContainer} />
        </Touchable>
        {isOpen &&
          WAYS_IN.slice(0, 4).map(({ route, icon }) => (
            <Touchable
              key={route}
              onPress={() => {
                setIsOpen(false);
                navigation.navigate(route);
              }}
              style={[layout.row, styles.choice]}
            >
              <Text variant="bodyLarge">{t(`importing:ways.${route}.title`)}</Text>
              <View style={[styles.round, { backgroundColor: colors.elevation.level3 }]}>
                <Glyph name={icon} size={24} color={colors.onPrimaryContainer} />
              </View>
            </Touchable>
          ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  dial: {
    position: 'absolute',
    right: space.l,
    bottom: space.l,
    flexDirection: 'column-reverse',
    alignItems: 'flex-end',
    gap: space.m,
  },
  round: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.pill,
    boxShadow: '0 2px 8px rgba(0, 0, 0, 0.25)',
  },
  main: { width: 60, height: 60 },
  choice: { gap: space.l, marginRight: 6 },
});
