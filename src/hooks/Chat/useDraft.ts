import { useEffect, useState } from 'react';

import { getDraftKey, loadDraft, saveDraft } from '../../services/draftStorage';
import type { ConversationKey, Draft } from '../../types/chat';
import { useCurrentUser, useWorkspace } from '../Common/useSession';

const EMPTY_DRAFT: Draft = { text: '', mentionedUserIds: [] };

/** The unsent text of a conversation. If storage fails, the text still stays on screen. */
export function useDraft({
  channelId,
  threadId,
}: ConversationKey): [Draft, (draft: Draft) => void] {
  const key = getDraftKey(useCurrentUser().id, useWorkspace().id, threadId ?? channelId);
  const [draft, setDraft] = useState<Draft | null>(null);

  useEffect(() => {
    loadDraft(key).then(
      (storedDraft) => setDraft((typedDraft) => typedDraft ?? storedDraft),
      () => undefined,
    );
  }, [key]);

  function changeDraft(changedDraft: Draft): void {
    setDraft(changedDraft);
    saveDraft(key, changedDraft).catch(() => undefined);
  }

  return [draft ?? EMPTY_DRAFT, changeDraft];
}
