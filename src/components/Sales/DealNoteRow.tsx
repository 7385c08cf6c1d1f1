import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DealNoteResponse } from '../../api/generated';
import { layout, spacing } from '../../config/theme';
import { useMember } from '../../hooks/Common/useMembers';
import { useCurrentUser, useHasPermission, useWorkspace } from '../../hooks/Common/useSession';
import { useDeleteDealNote } from '../../hooks/Sales/useDealNotes';
import { formatDateTime } from '../../utils/dates';
import AppText from '../Common/AppText';
import ConfirmingMenuButton, { createDeleteAction } from '../Common/ConfirmingMenuButton';
import MemberAvatar from '../Common/MemberAvatar';

interface DealNoteRowProps {
  note: DealNoteResponse;
}

export default function DealNoteRow({ note }: DealNoteRowProps): ReactNode {
  const author = useMember(note.authorId);
  const { isAdmin } = useWorkspace();
  const isAuthor = useCurrentUser().id === note.authorId;
  const canDelete = useHasPermission('write_sales') && (isAuthor || isAdmin);
  const deleteNote = useDeleteDealNote(note.id);
  return (
    <View style={styles.note}>
      <MemberAvatar userId={note.authorId} size={36} />
      <View style={layout.fill}>
        <View style={layout.row}>
          <AppText variant="bodyStrong" numberOfLines={1} style={layout.shrink}>
            {author?.displayName}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {formatDateTime(note.createdAt)}
          </AppText>
        </View>
        <AppText selectable>{note.body}</AppText>
      </View>
      <View style={styles.menu}>
        <ConfirmingMenuButton
          label="Note actions"
          actions={[canDelete && createDeleteAction('note', deleteNote.mutate)]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  menu: { marginHorizontal: -spacing.md, marginTop: -spacing.md },
});
