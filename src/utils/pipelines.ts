import { subtractAmount, sumAmounts } from './money';
import type { Page } from '../types/queries';

export interface PipelineCard {
  id: string;
  stage: string;
  value?: string;
}

export interface PipelineColumn<Card extends PipelineCard> extends Page<Card> {
  stage: Card['stage'];
  count: number;
  value?: string;
}

/** Returns `columns` with the card at the top of `stage`, and with counts and totals to match. */
export function moveCardToStage<Card extends PipelineCard>(
  columns: PipelineColumn<Card>[],
  cardId: string,
  stage: Card['stage'],
): PipelineColumn<Card>[] {
  const card = columns.flatMap(({ items }) => items).find(({ id }) => id === cardId);
  if (!card || card.stage === stage) {
    return columns;
  }
  const cardValue = card.value ?? '0';
  return columns.map((column) => {
    const { items, count, value } = column;
    if (column.stage === stage) {
      return {
        ...column,
        items: [{ ...card, stage }, ...items],
        count: count + 1,
        value: value && sumAmounts([value, cardValue]),
      };
    }
    if (column.stage === card.stage) {
      return {
        ...column,
        items: items.filter((item) => item !== card),
        count: count - 1,
        value: value && subtractAmount(value, cardValue),
      };
    }
    return column;
  });
}
