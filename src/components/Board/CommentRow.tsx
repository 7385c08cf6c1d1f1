import type { ReactNode } from 'react';

import PendingLabel from './PendingLabel';
import { type CommentData, useDeleteComment } from '../../hooks/Board/useComments';
import { useCurrentUser } from '../../hooks/Common/useSession';
import { formatTimestamp } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import AppText from '../Common/AppText';
import AuthoredRow from '../Common/AuthoredRow';
import ConfirmingMenuButton, { createDeleteAction } from '../Common/ConfirmingMenuButton';

interface CommentRowProps {
  comment: CommentData;
  onEdit?: (comment: CommentData) => void;
}

export default function CommentRow({ comment, onEdit }: CommentRowProps): ReactNode {
  const isOwn = useCurrentUser().id === comment.authorId;
  const deleteComment = useDeleteComment();
  const timeLabel = joinDetails(formatTimestamp(comment.createdAt), comment.editedAt && 'edited');
  return (
    <AuthoredRow
      authorId={comment.authorId}
      status={comment.isPending ? <PendingLabel /> : timeLabel}
      menu={
        onEdit &&
        isOwn &&
        !comment.isPending && (
          <ConfirmingMenuButton
            label="Comment actions"
            actions={[
              { label: 'Edit comment', icon: 'pencil-outline', onPress: () => onEdit(comment) },
              createDeleteAction('comment', () => deleteComment.mutate(comment.id)),
            ]}
          />
        )
      }
    >
      <AppText selectable color={comment.isPending ? 'textMuted' : 'textPrimary'}>
        {comment.body}
      </AppText>
    </AuthoredRow>
  );
}
