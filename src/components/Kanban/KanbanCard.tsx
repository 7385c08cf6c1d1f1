import { memo, type ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { kanbanStyles } from './styles/kanbanStyles';
import { layout } from '../../config/theme';
import type { KanbanCardOptions, KanbanItem } from '../../types/kanban';
import { CARD_GAP } from '../../utils/kanbanGeometry';

const MOVE_ACTIONS = [{ name: 'move', label: 'Move to' }];

export interface KanbanCardProps<Card extends KanbanItem> extends KanbanCardOptions<Card> {
  card: Card;
  onMeasureCard: (cardId: string, height: number) => void;
  /** Offers screen readers an alternative to the drag. */
  onRequestMove?: (card: Card) => void;
}

function KanbanCard<Card extends KanbanItem>({
  card,
  renderCard,
  getCardLabel,
  onPressCard,
  onMeasureCard,
  onRequestMove,
}: KanbanCardProps<Card>): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={getCardLabel(card)}
      accessibilityActions={onRequestMove && MOVE_ACTIONS}
      onAccessibilityAction={() => onRequestMove?.(card)}
      onLayout={(event) => onMeasureCard(card.id, event.nativeEvent.layout.height)}
      onPress={() => onPressCard(card)}
      style={({ pressed }) => [kanbanStyles.card, styles.card, pressed && layout.pressed]}
    >
      {renderCard(card)}
    </Pressable>
  );
}

// `memo` drops the type parameter.
export default memo(KanbanCard) as typeof KanbanCard;

const styles = StyleSheet.create({ card: { marginBottom: CARD_GAP } });
