import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import AppText from './AppText';
import Button from './Button';
import ButtonGroup from './ButtonGroup';
import Overlay from './Overlay';
import { colors, layout, radius } from '../../config/theme';

export interface ConfirmDialogProps {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  /** Called for both buttons. */
  onClose: () => void;
}

export default function ConfirmDialog({
  isOpen,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  onConfirm,
  onClose,
}: ConfirmDialogProps): ReactNode {
  if (!isOpen) {
    return null;
  }

  function handleConfirm(): void {
    onClose();
    onConfirm();
  }

  return (
    <Overlay position="center" scrim="scrimDialog" onClose={onClose}>
      <View role="alertdialog" aria-label={title} style={styles.dialog}>
        <ScrollView bounces={false} contentContainerStyle={layout.stack}>
          <AppText role="heading" variant="headline">
            {title}
          </AppText>
          <AppText color="textSecondary">{message}</AppText>
        </ScrollView>
        <ButtonGroup>
          <Button label={cancelLabel} variant="secondary" onPress={onClose} />
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            onPress={handleConfirm}
          />
        </ButtonGroup>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    alignSelf: 'center',
    gap: 20,
    width: 326,
    maxWidth: '90%',
    maxHeight: '80%',
    padding: 20,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radius.xl,
    backgroundColor: colors.surface,
  },
});
