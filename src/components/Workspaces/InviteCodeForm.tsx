import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { inputPresets } from '../../config/inputs';
import { colors, layout, radius, spacing } from '../../config/theme';
import { useAcceptInviteForm } from '../../hooks/Workspaces/useWorkspaceForms';
import AppText from '../Common/AppText';
import Button from '../Common/Button';
import FieldError from '../Common/FieldError';
import FormTextField from '../Common/FormTextField';

interface InviteCodeFormProps {
  /** A card in the scrolling content, for text that is too large for a fixed footer. */
  isInline?: boolean;
}

export default function InviteCodeForm({ isInline }: InviteCodeFormProps): ReactNode {
  const form = useAcceptInviteForm();
  const errorMessage = form.formState.errors.code?.message;
  return (
    <View style={[styles.panel, isInline ? styles.card : styles.footer]}>
      <View style={styles.titles}>
        <AppText variant="headline">Have an invite code?</AppText>
        <AppText variant="label" color="textMuted">
          Codes have 8 characters and last 7 days.
        </AppText>
      </View>
      <View style={isInline ? layout.stack : layout.fieldRow}>
        <FormTextField
          control={form.control}
          name="code"
          label="Invite code"
          isLabelHidden
          placeholder="Enter code"
          icon="key-outline"
          error={isInline ? errorMessage : undefined}
          isInvalid={Boolean(errorMessage)}
          {...inputPresets.code}
          returnKeyType="go"
          onSubmitEditing={form.submitForm}
          style={!isInline && layout.fill}
        />
        <Button
          label="Accept invite"
          variant="secondary"
          isLoading={form.isSubmitting}
          onPress={form.submitForm}
        />
      </View>
      {!isInline && <FieldError message={errorMessage} />}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.sm, padding: spacing.lg },
  card: { borderRadius: radius.xl, backgroundColor: colors.surface },
  footer: {
    paddingBottom: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  titles: { gap: spacing.xxs, marginBottom: spacing.xs },
});
