import { type ReactElement, type ReactNode, useRef } from 'react';
import { FlatList, RefreshControl, StyleSheet } from 'react-native';

import CommentRow from './CommentRow';
import { layout, spacing } from '../../config/theme';
import { type CommentData, useComments } from '../../hooks/Board/useComments';
import { usePullToRefresh } from '../../hooks/Common/usePullToRefresh';
import type { TicketData } from '../../types/board';
import AppText from '../Common/AppText';
import NextPageStatus from '../Common/NextPageStatus';
import SectionError from '../Common/SectionError';
import SectionHeader from '../Common/SectionHeader';
import Skeleton from '../Common/Skeleton';
import SkeletonBlock from '../Common/SkeletonBlock';

interface CommentListProps {
  ticket: TicketData;
  /** Scrolls with the comments, above them. */
  children: ReactNode;
  onEditComment?: (comment: CommentData) => void;
  onRefresh: () => Promise<unknown>;
}

export default function CommentList({
  ticket,
  children,
  onEditComment,
  onRefresh,
}: CommentListProps): ReactNode {
  const { query, comments } = useComments(ticket);
  const listRef = useRef<FlatList<CommentData>>(null);
  const refreshProps = usePullToRefresh(() =>
    Promise.all([onRefresh(), ticket.number !== null && query.refetch()]),
  );
  const pendingCommentId = comments.findLast(({ isPending }) => isPending)?.id;
  const revealedCommentId = useRef(pendingCommentId);

  function revealNewComment(_width: number, contentHeight: number): void {
    if (pendingCommentId && pendingCommentId !== revealedCommentId.current) {
      revealedCommentId.current = pendingCommentId;
      listRef.current?.scrollToOffset({ offset: contentHeight });
    }
  }

  function renderEmptyState(): ReactElement {
    if (query.isLoading) {
      return (
        <Skeleton style={layout.screenContent}>
          <SkeletonBlock width="35%" height={12} />
          <SkeletonBlock width="80%" height={10} isFaint />
        </Skeleton>
      );
    }
    if (query.error) {
      return (
        <SectionError
          message="The comments didn’t load."
          onRetry={() => refreshProps.onRefresh?.()}
        />
      );
    }
    return (
      <AppText variant="label" color="textMuted" align="center" style={styles.emptyState}>
        No comments yet.
      </AppText>
    );
  }

  return (
    <FlatList
      ref={listRef}
      data={comments}
      renderItem={({ item }) => <CommentRow comment={item} onEdit={onEditComment} />}
      keyboardShouldPersistTaps="handled"
      removeClippedSubviews={false}
      contentContainerStyle={styles.content}
      refreshControl={<RefreshControl {...refreshProps} />}
      onContentSizeChange={revealNewComment}
      ListHeaderComponent={
        <>
          {children}
          <SectionHeader
            title="Comments"
            detail={Math.max(ticket.commentCount ?? 0, comments.length) || undefined}
          />
          <NextPageStatus query={query} />
        </>
      }
      ListEmptyComponent={renderEmptyState()}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.lg },
  emptyState: { padding: spacing.xl },
});
