import type { ReactNode } from 'react';

import type { KanbanColumnData, KanbanItem, KanbanMove } from '../../types/kanban';
import ActionSheet, { type SheetAction } from '../Common/ActionSheet';

interface MoveCardSheetProps<Card extends KanbanItem, ColumnId extends string> {
  card: Card;
  cardName: string;
  columns: readonly KanbanColumnData<Card, ColumnId>[];
  isReorderable: boolean;
  onMoveCard: (move: KanbanMove<Card, ColumnId>) => void;
  onClose: () => void;
}

/** Every move that a drag can make, for screen readers. */
export default function MoveCardSheet<Card extends KanbanItem, ColumnId extends string>({
  card,
  cardName,
  columns,
  isReorderable,
  onMoveCard,
  onClose,
}: MoveCardSheetProps<Card, ColumnId>): ReactNode {
  const actions = columns.flatMap(({ id, title, cards }): (SheetAction | false)[] => {
    const index = cards.findIndex((otherCard) => otherCard.id === card.id);
    const moveBelow = (previousCard?: Card): void =>
      onMoveCard({ card, toColumnId: id, previousCardId: previousCard?.id ?? null });
    if (index === -1) {
      return [{ label: title, icon: 'arrow-right', onPress: () => moveBelow() }];
    }
    return [
      isReorderable &&
        index > 0 && {
          label: `Higher in ${title}`,
          icon: 'arrow-up',
          onPress: () => moveBelow(cards[index - 2]),
        },
      isReorderable &&
        index < cards.length - 1 && {
          label: `Lower in ${title}`,
          icon: 'arrow-down',
          onPress: () => moveBelow(cards[index + 1]),
        },
    ];
  });
  return <ActionSheet isOpen title={`Move ${cardName} to`} actions={actions} onClose={onClose} />;
}
