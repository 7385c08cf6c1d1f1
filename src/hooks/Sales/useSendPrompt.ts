import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { billingProfileQuery } from './useBillingProfile';
import { useApiMutation } from '../Common/useApiMutation';
import { useWorkspace } from '../Common/useSession';

export interface SendPromptState {
  openQuestion: 'billingProfile' | 'confirmation' | null;
  /** Opens the question that applies, or sends if none does. */
  requestSend: () => void;
  sendDocument: () => void;
  closeQuestion: () => void;
}

/** An admin who sends the workspace's first document without a billing profile is offered one. */
export function useSendPrompt(
  sendDocument: () => void,
  { needsConfirmation }: { needsConfirmation: boolean },
): SendPromptState {
  const { isAdmin, isCurrencyLocked } = useWorkspace();
  const queryClient = useQueryClient();
  const [openQuestion, setOpenQuestion] = useState<SendPromptState['openQuestion']>(null);
  const profileCheck = useApiMutation({
    mutationFn: async () =>
      isAdmin && !isCurrencyLocked && !(await queryClient.fetchQuery(billingProfileQuery)).isSaved,
    onSuccess(isProfileMissing) {
      if (isProfileMissing) {
        setOpenQuestion('billingProfile');
      } else if (needsConfirmation) {
        setOpenQuestion('confirmation');
      } else {
        sendDocument();
      }
    },
  });
  return {
    openQuestion,
    requestSend: () => profileCheck.mutate(),
    sendDocument,
    closeQuestion: () => setOpenQuestion(null),
  };
}
