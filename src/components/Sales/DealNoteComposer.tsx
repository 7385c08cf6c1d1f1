import type { ReactNode } from 'react';

import { createDealNoteBodyBodyMax } from '../../api/generated/requestSchemas';
import { useDealNoteDraft } from '../../hooks/Sales/useDealNotes';
import Composer from '../Common/Composer';
import DiscardChangesGuard from '../Common/DiscardChangesGuard';

interface DealNoteComposerProps {
  dealId: string;
}

export default function DealNoteComposer({ dealId }: DealNoteComposerProps): ReactNode {
  const { text, setText, saveNote } = useDealNoteDraft(dealId);
  return (
    <>
      <Composer
        placeholder="Add a note"
        sendLabel="Save note"
        value={text}
        maxLength={createDealNoteBodyBodyMax}
        onChangeText={setText}
        onSend={saveNote}
      />
      <DiscardChangesGuard hasUnsavedChanges={text.trim() !== ''} title="Discard your note?" />
    </>
  );
}
