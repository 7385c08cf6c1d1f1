import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../config/theme';
import { useAppNavigation } from '../../hooks/Common/useAppNavigation';
import { useWorkspace } from '../../hooks/Common/useSession';
import type { SendPromptState } from '../../hooks/Sales/useSendPrompt';
import ActionSheet from '../Common/ActionSheet';
import AppText from '../Common/AppText';
import ConfirmDialog from '../Common/ConfirmDialog';
import type { MenuAction } from '../Common/ConfirmingMenuButton';

export const ISSUE_CONFIRMATION = {
  title: 'Issue this invoice?',
  message: 'It gets its number, and can’t be edited afterwards.',
  confirmLabel: 'Issue',
};

interface SendPromptProps {
  prompt: SendPromptState;
  confirmation?: MenuAction['confirmation'];
}

/** What is asked before sending or issuing: the missing billing profile, or else `confirmation`. */
export default function SendPrompt({ prompt, confirmation }: SendPromptProps): ReactNode {
  const navigation = useAppNavigation();
  const workspace = useWorkspace();
  if (confirmation && prompt.openQuestion === 'confirmation') {
    return (
      <ConfirmDialog
        {...confirmation}
        isOpen
        onConfirm={prompt.sendDocument}
        onClose={prompt.closeQuestion}
      />
    );
  }
  return (
    <ActionSheet
      title="Add your billing details first?"
      isOpen={prompt.openQuestion === 'billingProfile'}
      actions={[
        {
          label: 'Add billing details',
          icon: 'receipt-text-outline',
          onPress: () => navigation.navigate('BillingProfile'),
        },
        { label: 'Continue without them', icon: 'arrow-right', onPress: prompt.sendDocument },
      ]}
      onClose={prompt.closeQuestion}
    >
      <AppText color="textSecondary" style={styles.message}>
        Your address, tax number and payment instructions are fixed on a document when it goes out.
        Without them it shows only “{workspace.name}”.
      </AppText>
    </ActionSheet>
  );
}

const styles = StyleSheet.create({
  message: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
