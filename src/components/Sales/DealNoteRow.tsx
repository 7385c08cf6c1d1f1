import type { ReactNode } from 'react';

import type { DealNoteResponse } from '../../api/generated';
import { useCurrentUser, useHasPermission, useWorkspace } from '../../hooks/Common/useSession';
import { useDeleteDealNote } from '../../hooks/Sales/useDealNotes';
import { formatDateTime } from '../../utils/dates';
import AppText from '../Common/AppText';
import AuthoredRow from '../Common/AuthoredRow';
import ConfirmingMenuButton, { createDeleteAction } from '../Common/ConfirmingMenuButton';

interface DealNoteRowProps {
  note: DealNoteResponse;
}

export default function DealNoteRow({ note }: DealNoteRowProps): ReactNode {
  const { isAdmin } = useWorkspace();
  const isAuthor = useCurrentUser().id === note.authorId;
  const canDelete = useHasPermission('write_sales') && (isAuthor || isAdmin);
  const deleteNote = useDeleteDealNote(note.id);
  return (
    <AuthoredRow
      authorId={note.authorId}
      status={formatDateTime(note.createdAt)}
      menu={
        <ConfirmingMenuButton
          label="Note actions"
          actions={[canDelete && createDeleteAction('note', deleteNote.mutate)]}
        />
      }
    >
      <AppText selectable>{note.body}</AppText>
    </AuthoredRow>
  );
}
