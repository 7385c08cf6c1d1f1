import type { ReactNode } from 'react';
import { FlatList, RefreshControl, StyleSheet, View } from 'react-native';
import Animated, {
  clamp,
  scrollTo,
  useAnimatedRef,
  useAnimatedScrollHandler,
  useSharedValue,
} from 'react-native-reanimated';

import CardPlaceholder from './CardPlaceholder';
import KanbanCard, { type KanbanCardProps } from './KanbanCard';
import { kanbanStyles } from './styles/kanbanStyles';
import { colors, layout, MAX_BAR_FONT_SCALE, sizes, spacing } from '../../config/theme';
import { usePullToRefresh } from '../../hooks/Common/usePullToRefresh';
import { useAutoScroll } from '../../hooks/Kanban/useAutoScroll';
import type { Drag, KanbanDrag } from '../../hooks/Kanban/useKanbanDrag';
import type { KanbanColumnData, KanbanItem } from '../../types/kanban';
import {
  COLUMN_HEADER_HEIGHT,
  COLUMN_PADDING,
  getAutoScrollSpeed,
} from '../../utils/kanbanGeometry';
import AppText from '../Common/AppText';
import NextPageStatus from '../Common/NextPageStatus';

// The header's height is fixed, since the drag geometry depends on it.
const HEADER_TEXT = { numberOfLines: 1, maxFontSizeMultiplier: MAX_BAR_FONT_SCALE };

type Row<Card> = Card | 'source' | 'target';

interface KanbanColumnProps<Card extends KanbanItem, ColumnId extends string>
  extends
    Omit<KanbanCardProps<Card>, 'card'>,
    Pick<KanbanDrag<Card, ColumnId>, 'drag' | 'pointer' | 'scrollOffsets'> {
  column: KanbanColumnData<Card, ColumnId>;
  columnIndex: number;
  emptyLabel: string;
  onRefresh?: () => Promise<unknown>;
}

export default function KanbanColumn<Card extends KanbanItem, ColumnId extends string>({
  column,
  columnIndex,
  emptyLabel,
  onRefresh,
  drag,
  pointer,
  scrollOffsets,
  ...cardProps
}: KanbanColumnProps<Card, ColumnId>): ReactNode {
  const { title, count, totalLabel, paging } = column;
  const listRef = useAnimatedRef<FlatList<Row<Card>>>();
  const refreshProps = usePullToRefresh(onRefresh);
  const contentHeight = useSharedValue(0);
  const viewportHeight = useSharedValue(0);
  const isTarget = drag?.target.columnIndex === columnIndex;
  const dropBarTop = drag?.geometry.dropBarTop ?? 0;

  const handleScroll = useAnimatedScrollHandler(({ contentOffset }) => {
    const { horizontal, vertical } = scrollOffsets.get();
    scrollOffsets.set({ horizontal, vertical: { ...vertical, [columnIndex]: contentOffset.y } });
  });

  useAutoScroll(isTarget && !drag.target.isOnBar && !drag.dropOrigin, (maxDistance) => {
    'worklet';
    const distance =
      maxDistance * getAutoScrollSpeed(pointer.get().y, COLUMN_HEADER_HEIGHT, dropBarTop);
    const maxOffset = contentHeight.get() - viewportHeight.get();
    if (distance !== 0 && maxOffset > 0) {
      scrollTo(
        listRef,
        0,
        clamp((scrollOffsets.get().vertical[columnIndex] ?? 0) + distance, 0, maxOffset),
        false,
      );
    }
  });

  return (
    <View
      testID={`kanban-column-${column.id}`}
      style={[kanbanStyles.column, isTarget && styles.targetColumn]}
    >
      <View
        accessible
        role="heading"
        aria-label={[title, count, ...(totalLabel ? [totalLabel] : [])].join(', ')}
        style={[layout.row, styles.header]}
      >
        {column.renderIcon && <View>{column.renderIcon(16)}</View>}
        <AppText variant="bodyStrong" {...HEADER_TEXT} style={styles.title}>
          {title}
        </AppText>
        <AppText color="textMuted" {...HEADER_TEXT} style={styles.count}>
          {count.toLocaleString()}
        </AppText>
        <AppText
          variant="label"
          weight="medium"
          color="textSecondary"
          {...HEADER_TEXT}
          adjustsFontSizeToFit
          isTabular
          style={layout.shrink}
        >
          {totalLabel}
        </AppText>
      </View>
      <Animated.FlatList
        ref={listRef}
        data={buildRows(column.cards, drag, isTarget)}
        keyExtractor={(row) => (typeof row === 'string' ? row : row.id)}
        renderItem={({ item }) =>
          typeof item === 'string' ? (
            <CardPlaceholder kind={item} height={drag?.cardHeight ?? 0} />
          ) : (
            <KanbanCard card={item} isDragged={item.id === drag?.card.id} {...cardProps} />
          )
        }
        initialNumToRender={7}
        windowSize={5}
        scrollEnabled={!drag}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={styles.cards}
        refreshControl={onRefresh && <RefreshControl {...refreshProps} />}
        onScroll={handleScroll}
        onLayout={(event) => viewportHeight.set(event.nativeEvent.layout.height)}
        onContentSizeChange={(_width, height) => contentHeight.set(height)}
        onEndReached={() => paging?.hasNextPage && !paging.isFetching && paging.fetchNextPage()}
        ListEmptyComponent={
          <AppText variant="label" color="textMuted" align="center" style={styles.empty}>
            {emptyLabel}
          </AppText>
        }
        ListFooterComponent={paging && <NextPageStatus query={paging} />}
      />
    </View>
  );
}

function buildRows<Card extends KanbanItem>(
  cards: readonly Card[],
  drag: Drag<Card, string> | null,
  isTarget: boolean,
): readonly Row<Card>[] {
  if (!drag) {
    return cards;
  }
  const sourceIndex = cards.indexOf(drag.card);
  const rows: Row<Card>[] = [...cards];
  if (isTarget) {
    const { cardIndex } = drag.target;
    rows.splice(
      sourceIndex !== -1 && sourceIndex < cardIndex ? cardIndex + 1 : cardIndex,
      0,
      'target',
    );
  } else if (sourceIndex !== -1) {
    rows.splice(sourceIndex, 0, 'source');
  }
  return rows;
}

// The column's border takes one point of the header's height and of the padding.
const styles = StyleSheet.create({
  targetColumn: { borderColor: colors.accent },
  header: { height: COLUMN_HEADER_HEIGHT - 1, paddingHorizontal: 19 },
  title: { flexShrink: 0 },
  count: { flexGrow: 1, flexShrink: 0 },
  cards: { paddingHorizontal: COLUMN_PADDING - 1, paddingBottom: sizes.floatingButtonClearance },
  empty: { padding: spacing.xl },
});
