import type { OutboxHandlers } from './types';
import type { BoardOutboxPayloads } from '../../types/outbox/board';

export const boardHandlers = {} as OutboxHandlers<keyof BoardOutboxPayloads>;
