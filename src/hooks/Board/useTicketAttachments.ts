import { deleteTicketAttachment } from '../../api/generated';
import { checkFileSize } from '../../api/transfers';
import { enqueueEntry } from '../../stores/outboxStore';
import type { TicketData } from '../../types/board';
import type { LocalFile } from '../../types/files';
import { type ApiMutation, useApiMutation } from '../Common/useApiMutation';
import { useServices } from '../Common/useServices';

export function useAttachFile(ticket: TicketData): ApiMutation<LocalFile, void> {
  const { fileSystem } = useServices();
  return useApiMutation({
    async mutationFn(file) {
      checkFileSize(file);
      await enqueueEntry('ticket.attach', ticket.id, {
        ticketTitle: ticket.title,
        file: await fileSystem.retainFile(file),
      });
    },
  });
}

export function useRemoveAttachment(ticketId: string): ApiMutation<string, void> {
  return useApiMutation({
    mutationFn: (fileId) => deleteTicketAttachment(ticketId, fileId),
    changes: ['ticket.changed'],
  });
}
