import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import PendingLabel from './PendingLabel';
import { layout, spacing } from '../../config/theme';
import { type CommentData, useDeleteComment } from '../../hooks/Board/useComments';
import { useMember } from '../../hooks/Common/useMembers';
import { useCurrentUser } from '../../hooks/Common/useSession';
import { formatTimestamp } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import AppText from '../Common/AppText';
import ConfirmingMenuButton, { createDeleteAction } from '../Common/ConfirmingMenuButton';
import MemberAvatar from '../Common/MemberAvatar';

interface CommentRowProps {
  comment: CommentData;
  onEdit?: (comment: CommentData) => void;
}

export default function CommentRow({ comment, onEdit }: CommentRowProps): ReactNode {
  const author = useMember(comment.authorId);
  const isOwn = useCurrentUser().id === comment.authorId;

  const deleteComment = useDeleteComment();
  return (
    <View style={styles.row}>
      <MemberAvatar userId={comment.authorId} size={36} />
      <View accessible style={layout.fill}>
        <View style={layout.row}>
          <AppText variant="bodyStrong" numberOfLines={1} style={layout.shrink}>
            {author?.displayName}
          </AppText>
          {comment.isPending ? (
            <PendingLabel />
          ) : (
            <AppText variant="caption" color="textMuted">
              {joinDetails(formatTimestamp(comment.createdAt), comment.editedAt && 'edited')}
            </AppText>
          )}
        </View>
        <AppText selectable color={comment.isPending ? 'textMuted' : 'textPrimary'}>
          {comment.body}
        </AppText>
      </View>
      {onEdit && isOwn && !comment.isPending && (
        <View style={styles.menu}>
          <ConfirmingMenuButton
            label="Comment actions"
            actions={[
              { label: 'Edit comment', icon: 'pencil-outline', onPress: () => onEdit(comment) },
              createDeleteAction('comment', () => deleteComment.mutate(comment.id)),
            ]}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
  },
  menu: { marginHorizontal: -spacing.md },
});
