import { type ReactNode, useEffect } from 'react';
import { Keyboard, Pressable, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Modal, Portal } from 'react-native-paper';

import { type ColorName, colors } from '../../config/theme';
import { registerOverlay } from '../../stores/overlayStore';

interface OverlayProps {
  children: ReactNode;
  position: 'center' | 'flex-end';
  scrim: ColorName;
  onClose: () => void;
}

/**
 * The scrim under a sheet or dialog. It is a portal and not a native modal, because iOS cannot
 * present a picker or share sheet while a modal closes. Props reach a portal one render late, so
 * a text input inside keeps its state in a component that is inside too.
 */
export default function Overlay({ children, position, scrim, onClose }: OverlayProps): ReactNode {
  useEffect(() => {
    Keyboard.dismiss();
    return registerOverlay();
  }, []);
  return (
    <Portal>
      <Modal
        visible
        onDismiss={onClose}
        overlayAccessibilityLabel="Dismiss"
        theme={{ colors: { backdrop: colors[scrim] } }}
        style={styles.modal}
        contentContainerStyle={styles.container}
      >
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.container, { justifyContent: position }]}
        >
          <Pressable accessible={false} style={StyleSheet.absoluteFill} onPress={onClose} />
          {children}
        </KeyboardAvoidingView>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  modal: { marginTop: 0, marginBottom: 0 },
  container: { flex: 1, shadowColor: colors.transparent },
});
