import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { corner, layout, space } from '@/styles/metrics';
import { Heading } from '../atomic/Heading';

interface Props {
  title: string;
  onClose(): void;
  children?: ReactNode;
  /** Buttons, the main one last. */
  actions: ReactNode;
}

/**
 * Every dialog's frame; render it only while it is open. It stands on the platform's modal, which unlike
 * Paper's portal keeps keyboard focus inside and closes on Escape.
 */
export function DialogFrame({ title, onClose, children, actions }: Props): ReactElement {
  const { colors } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
      supportedOrientations={['portrait', 'landscape']}
    >
      <KeyboardAvoidingView behavior="padding" style={[layout.fill, { backgroundColor: colors.backdrop }]}>
        <View style={[styles.centre, { marginTop: top, marginBottom: bottom }]}>
          <View style={[styles.dialog, { backgroundColor: colors.elevation.level1 }]}>
            <Heading level={2} style={styles.padded}>
              {title}
            </Heading>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[layout.stack, styles.padded]}
            >
              {children}
            </ScrollView>
            <View style={[layout.wrap, styles.padded, styles.actions]}>{actions}</View>
          </View>
          <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.outside} />
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  centre: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: space.l },
  outside: { ...StyleSheet.absoluteFill, zIndex: -1 },
  dialog: {
    width: '100%',
    maxWidth: 460,
    maxHeight: '100%',
    gap: space.s,
    paddingVertical: space.l,
    borderRadius: corner.dialog,
  },
  padded: { paddingHorizontal: space.xl, paddingVertical: space.xs },
  actions: { justifyContent: 'flex-end' },
});
