import type { OutboxHandlers } from './types';
import type { RequestOptions } from '../../api/client';
import { ApiError, hasErrorCode } from '../../api/errors';
import {
  createComment,
  createTicket,
  createTicketAttachment,
  deleteTicket,
  type TicketResponse,
  type TicketUpdate,
  updateTicket,
} from '../../api/generated';
import { uploadLocalFile } from '../../api/transfers';
import { updateEntry } from '../../stores/outboxStore';
import type { BoardOutboxPayloads } from '../../types/outbox/board';
import { cacheAttachment, cacheComment, cacheTicket, cacheTicketDeletion } from '../boardCache';

export const boardHandlers: OutboxHandlers<keyof BoardOutboxPayloads> = {
  'ticket.create': {
    isPrerequisite: true,
    async sendEntry(entry, { requestOptions, findQueryClient }) {
      const { clientId, payload } = entry;
      await updateEntry<'ticket.create'>(entry, { payload: { ...payload, wasAttempted: true } });
      const ticket = await createTicket(
        payload.projectId,
        { ...payload.draft, clientId },
        requestOptions,
      );
      const queryClient = findQueryClient();
      if (queryClient) {
        await cacheTicket(queryClient, { before: null, after: ticket });
      }
    },
  },

  'ticket.update': {
    async sendEntry({ clientId, queueId, payload }, { requestOptions, findQueryClient }) {
      const ticket = await sendTicketUpdate(
        queueId,
        { ...payload.changes, clientId },
        requestOptions,
      );
      const queryClient = findQueryClient();
      if (queryClient) {
        await cacheTicket(queryClient, {
          before: payload.ticket,
          after: ticket,
          previousTicketId: payload.changes.previousTicketId,
        });
      }
    },
  },

  'ticket.delete': {
    async sendEntry({ queueId, payload }, { requestOptions, findQueryClient }) {
      await deleteTicket(queueId, requestOptions).catch((error: unknown) => {
        if (!hasErrorCode(error, 'not_found')) {
          throw error;
        }
      });
      const queryClient = findQueryClient();
      if (queryClient) {
        await cacheTicketDeletion(queryClient, payload.projectId, queueId);
      }
    },
  },

  'ticket.comment': {
    async sendEntry({ clientId, queueId, payload }, { requestOptions, findQueryClient }) {
      const comment = await createComment(
        queueId,
        { clientId, body: payload.body },
        requestOptions,
      );
      const queryClient = findQueryClient();
      if (queryClient) {
        await cacheComment(queryClient, comment);
      }
    },
  },

  'ticket.attach': {
    async sendEntry(entry, { services, requestOptions, findQueryClient }) {
      const { payload, queueId } = entry;
      const fileId =
        payload.fileId ??
        (await uploadLocalFile(services.fileSystem, payload.file, requestOptions)).id;
      await updateEntry<'ticket.attach'>(entry, { payload: { ...payload, fileId } });
      const file = await createTicketAttachment(queueId, { fileId }, requestOptions).catch(
        async (error: unknown) => {
          if (hasErrorCode(error, 'upload_not_found')) {
            await updateEntry<'ticket.attach'>(entry, {
              payload: { ...payload, fileId: undefined },
            });
          }
          throw error;
        },
      );
      const queryClient = findQueryClient();
      if (queryClient) {
        await cacheAttachment(queryClient, queueId, file);
      }
    },
    releaseEntry: ({ payload }, { fileSystem }) => fileSystem.deleteFile(payload.file),
  },
};

async function sendTicketUpdate(
  ticketId: string,
  update: TicketUpdate,
  options: RequestOptions,
): Promise<TicketResponse> {
  try {
    return await updateTicket(ticketId, update, options);
  } catch (error) {
    // The neighbour was deleted, or is itself waiting to be created. The move still holds.
    if (error instanceof ApiError && 'previousTicketId' in error.fieldErrors) {
      return updateTicket(ticketId, { ...update, previousTicketId: null }, options);
    }
    throw error;
  }
}
