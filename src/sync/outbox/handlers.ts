import { boardHandlers } from './boardHandlers';
import { chatHandlers } from './chatHandlers';
import { documentHandlers } from './documentHandlers';
import type { OutboxHandler, OutboxHandlers } from './types';
import type { OutboxKind } from '../../types/outbox';

const handlers: OutboxHandlers<OutboxKind> = {
  ...chatHandlers,
  ...boardHandlers,
  ...documentHandlers,
};

export function getHandler<Kind extends OutboxKind>(kind: Kind): OutboxHandler<Kind> {
  return handlers[kind];
}
