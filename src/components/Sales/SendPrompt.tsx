import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../config/theme';
import { useAppNavigation } from '../../hooks/Common/useAppNavigation';
import type { Disclosure } from '../../hooks/Common/useDisclosure';
import { useWorkspace } from '../../hooks/Common/useSession';
import { useNeedsBillingProfile } from '../../hooks/Sales/useBillingProfile';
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
  prompt: Disclosure;
  confirmation?: MenuAction['confirmation'];
  onContinue: () => void;
}

/** What is asked before sending or issuing: the missing billing profile, or else `confirmation`. */
export default function SendPrompt({
  prompt,
  confirmation,
  onContinue,
}: SendPromptProps): ReactNode {
  const navigation = useAppNavigation();
  const workspace = useWorkspace();
  if (!useNeedsBillingProfile()) {
    return (
      confirmation && (
        <ConfirmDialog
          {...confirmation}
          isOpen={prompt.isOpen}
          onConfirm={onContinue}
          onClose={prompt.close}
        />
      )
    );
  }
  return (
    <ActionSheet
      title="Add your billing details first?"
      isOpen={prompt.isOpen}
      actions={[
        {
          label: 'Add billing details',
          icon: 'receipt-text-outline',
          onPress: () => navigation.navigate('BillingProfile'),
        },
        { label: 'Continue without them', icon: 'arrow-right', onPress: onContinue },
      ]}
      onClose={prompt.close}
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
