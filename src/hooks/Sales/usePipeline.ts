import {
  keepPreviousData,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useState } from 'react';

import type { RequestOptions } from '../../api/client';
import type { EventType } from '../../api/generated';
import type { KanbanColumnData, KanbanMove } from '../../types/kanban';
import type { Page } from '../../types/queries';
import { moveCardToStage, type PipelineCard, type PipelineColumn } from '../../utils/pipelines';
import type { Badge } from '../../utils/salesLabels';
import { useApiMutation } from '../Common/useApiMutation';
import { useFormatMoney } from '../Common/useFormatMoney';

interface PipelineData<Card extends PipelineCard> {
  columns: PipelineColumn<Card>[];
}

export interface PipelineSource<Card extends PipelineCard, Data extends PipelineData<Card>> {
  name: string;
  stageBadges: Record<Card['stage'], Badge>;
  refreshOn: readonly EventType[];
  fetchPipeline: (options: RequestOptions) => Promise<Data>;
  fetchCards: (
    params: { stage: Card['stage']; cursor: string },
    options: RequestOptions,
  ) => Promise<Page<Card>>;
  updateCard: (cardId: string, changes: { stage: Card['stage'] }) => Promise<unknown>;
}

export interface Pipeline<Card extends PipelineCard, Data> {
  query: UseQueryResult<Data>;
  columns: KanbanColumnData<Card, Card['stage']>[];
  isEmpty: boolean;
  /** Shows the move at once. Resolves with whether the server accepted it. */
  moveCard: (move: KanbanMove<Card, Card['stage']>) => Promise<boolean>;
}

/** The Kanban columns of leads or deals. */
export function usePipeline<Card extends PipelineCard, Data extends PipelineData<Card>>(
  source: PipelineSource<Card, Data>,
): Pipeline<Card, Data> {
  type Move = KanbanMove<Card, Card['stage']>;
  const queryClient = useQueryClient();
  const formatAmount = useFormatMoney();
  const [extraPageCounts, setExtraPageCounts] = useState<Record<string, number>>({});
  const [pendingMoves, setPendingMoves] = useState<Move[]>([]);

  const query = useQuery({
    queryKey: ['pipeline', source.name, extraPageCounts],
    queryFn: ({ signal }) => fetchPipelinePages(source, extraPageCounts, { signal }),
    placeholderData: keepPreviousData,
    meta: { refreshOn: source.refreshOn, isPersisted: Object.keys(extraPageCounts).length === 0 },
  });

  const saveMove = useApiMutation({
    mutationFn: ({ card, toColumnId }: Move) => source.updateCard(card.id, { stage: toColumnId }),
    changes: source.refreshOn,
    onSuccess: (_result, { card, toColumnId }) =>
      queryClient.setQueriesData<PipelineData<Card>>(
        { queryKey: ['pipeline', source.name] },
        (data) => data && { ...data, columns: moveCardToStage(data.columns, card.id, toColumnId) },
      ),
  });

  async function moveCard(move: Move): Promise<boolean> {
    setPendingMoves((moves) => [...moves, move]);
    // `saveMove` shows a failure.
    const isAccepted = await saveMove.mutateAsync(move).then(
      () => true,
      () => false,
    );
    setPendingMoves((moves) => moves.filter((other) => other !== move));
    return isAccepted;
  }

  const columns = pendingMoves
    .reduce<PipelineColumn<Card>[]>(
      (result, { card, toColumnId }) => moveCardToStage(result, card.id, toColumnId),
      query.data?.columns ?? [],
    )
    .map(({ stage, items, count, value, nextCursor }) => ({
      id: stage,
      title: source.stageBadges[stage].label,
      count,
      totalLabel: value && formatAmount(value),
      cards: items,
      paging: {
        hasNextPage: nextCursor !== null,
        isFetching: query.isFetching,
        fetchNextPage: () =>
          setExtraPageCounts({ ...extraPageCounts, [stage]: (extraPageCounts[stage] ?? 0) + 1 }),
      },
    }));

  return { query, columns, isEmpty: columns.every(({ count }) => count === 0), moveCard };
}

/** Fetches every loaded page again, so that a refresh keeps a long column's length. */
async function fetchPipelinePages<Card extends PipelineCard, Data extends PipelineData<Card>>(
  source: PipelineSource<Card, Data>,
  extraPageCounts: Record<string, number>,
  options: RequestOptions,
): Promise<Data> {
  const pipeline = await source.fetchPipeline(options);
  for (const column of pipeline.columns) {
    const pageCount = extraPageCounts[column.stage] ?? 0;
    for (let pageIndex = 0; pageIndex < pageCount && column.nextCursor; pageIndex += 1) {
      const page: Page<Card> = await source.fetchCards(
        { stage: column.stage, cursor: column.nextCursor },
        options,
      );
      column.items.push(...page.items);
      column.nextCursor = page.nextCursor;
    }
  }
  return pipeline;
}
