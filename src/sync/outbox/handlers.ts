import { boardHandlers } from './boardHandlers';
import { chatHandlers } from './chatHandlers';
import type { OutboxHandler, OutboxHandlers } from './types';
import type { OutboxKind } from '../../types/outbox';

const handlers: OutboxHandlers<OutboxKind> = { ...chatHandlers, ...boardHandlers };

export function getHandler<Kind extends OutboxKind>(kind: Kind): OutboxHandler<Kind> {
  return handlers[kind];
}
