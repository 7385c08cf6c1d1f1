import type { OutboxHandlers } from './types';
import type { ChatOutboxPayloads } from '../../types/outbox/chat';

export const chatHandlers = {} as OutboxHandlers<keyof ChatOutboxPayloads>;
