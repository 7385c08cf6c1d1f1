import { memo, type ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { kanbanStyles } from './styles/kanbanStyles';
import { layout } from '../../config/theme';
import type { KanbanCardOptions, KanbanItem } from '../../types/kanban';
import { CARD_GAP } from '../../utils/kanbanGeometry';

const MOVE_ACTIONS = [{ name: 'move', label: 'Move to' }];

export interface KanbanCardProps<Card extends KanbanItem> extends KanbanCardOptions<Card> {
  card: Card;
  /** Hides the card. It stays mounted, since removing the touched view can cancel the gesture. */
  isDragged?: boolean;
  onMeasureCard: (cardId: string, height: number) => void;
  /** Offers screen readers an alternative to the drag. */
  onRequestMove?: (card: Card) => void;
}

function KanbanCard<Card extends KanbanItem>({
  card,
  isDragged,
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
      onLayout={(event) => !isDragged && onMeasureCard(card.id, event.nativeEvent.layout.height)}
      onPress={() => onPressCard(card)}
      style={({ pressed }) => [
        kanbanStyles.card,
        styles.card,
        pressed && layout.pressed,
        isDragged && styles.hidden,
      ]}
    >
      {renderCard(card)}
    </Pressable>
  );
}

// `memo` drops the type parameter.
export default memo(KanbanCard) as typeof KanbanCard;

const styles = StyleSheet.create({
  card: { marginBottom: CARD_GAP },
  hidden: { position: 'absolute', opacity: 0 },
});
