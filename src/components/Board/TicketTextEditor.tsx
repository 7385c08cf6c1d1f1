import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../config/theme';
import { useTicketTextForm } from '../../hooks/Board/useTicketForms';
import { useDisclosure } from '../../hooks/Common/useDisclosure';
import type { TicketData } from '../../types/board';
import Button from '../Common/Button';
import ButtonGroup from '../Common/ButtonGroup';
import DiscardChangesDialog from '../Common/DiscardChangesDialog';
import DiscardChangesGuard from '../Common/DiscardChangesGuard';
import FormTextField from '../Common/FormTextField';

interface TicketTextEditorProps {
  ticket: TicketData;
  onClose: () => void;
}

export default function TicketTextEditor({ ticket, onClose }: TicketTextEditorProps): ReactNode {
  const form = useTicketTextForm(ticket, onClose);
  const discardDialog = useDisclosure();
  return (
    <View style={styles.editor}>
      <FormTextField
        control={form.control}
        name="title"
        label="Title"
        autoFocus
        returnKeyType="done"
        onSubmitEditing={form.submitForm}
      />
      {ticket.description !== undefined && (
        <FormTextField control={form.control} name="description" label="Description" multiline />
      )}
      <ButtonGroup>
        <Button
          label="Cancel"
          variant="secondary"
          onPress={form.hasUnsavedChanges ? discardDialog.open : onClose}
        />
        <Button label="Save" onPress={form.submitForm} />
      </ButtonGroup>
      <DiscardChangesDialog
        isOpen={discardDialog.isOpen}
        onConfirm={onClose}
        onClose={discardDialog.close}
      />
      <DiscardChangesGuard hasUnsavedChanges={form.hasUnsavedChanges} />
    </View>
  );
}

const styles = StyleSheet.create({ editor: { gap: spacing.md } });
