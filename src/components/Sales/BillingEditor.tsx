import type { ReactNode } from 'react';
import { type FieldValues, FormProvider } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import LineEditor from './LineEditor';
import LiveTotals from './LiveTotals';
import SendPrompt from './SendPrompt';
import { layout, spacing } from '../../config/theme';
import type { ApiForm } from '../../hooks/Common/useApiForm';
import { useIsLargeText } from '../../hooks/Common/useIsLargeText';
import type { DraftActions } from '../../hooks/Sales/useBillingForm';
import { useSendPrompt } from '../../hooks/Sales/useSendPrompt';
import Button from '../Common/Button';
import type { MenuAction } from '../Common/ConfirmingMenuButton';
import FormScreen from '../Common/FormScreen';
import StatusBadge, { type StatusBadgeProps } from '../Common/StatusBadge';

interface BillingEditorProps<Input extends FieldValues, Output> {
  title: string;
  subtitle?: string;
  form: ApiForm<Input, Output> & DraftActions;
  submitLabel: string;
  badge?: StatusBadgeProps;
  /** Asked before the main button's action. */
  confirmation?: MenuAction['confirmation'];
  /** The fields above the lines. */
  children: ReactNode;
}

/** The form of a quotation or an invoice, with live totals. */
export default function BillingEditor<Input extends FieldValues, Output>({
  form,
  badge,
  confirmation,
  children,
  ...screenProps
}: BillingEditorProps<Input, Output>): ReactNode {
  const isLargeText = useIsLargeText();
  const prompt = useSendPrompt(form.submitForm, { needsConfirmation: Boolean(confirmation) });

  async function handleSubmit(): Promise<void> {
    // An invalid form is submitted at once, which shows its errors.
    if (await form.trigger()) {
      prompt.requestSend();
    } else {
      await form.submitForm();
    }
  }

  return (
    <FormProvider {...form}>
      <FormScreen
        {...screenProps}
        form={{ ...form, submitForm: handleSubmit }}
        isPadded={false}
        headerActions={
          <>
            {badge && !isLargeText && (
              <View>
                <StatusBadge {...badge} />
              </View>
            )}
            <Button
              label="Save"
              accessibilityLabel="Save draft"
              variant="text"
              isDisabled={form.isSubmitting}
              style={styles.saveButton}
              onPress={form.saveDraft}
            />
          </>
        }
        summary={<LiveTotals />}
      >
        <View style={layout.screenContent}>{children}</View>
        <LineEditor />
      </FormScreen>
      <SendPrompt prompt={prompt} confirmation={confirmation} />
    </FormProvider>
  );
}

const styles = StyleSheet.create({ saveButton: { paddingHorizontal: spacing.md } });
