import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { z } from 'zod';

import { queueTicketChanges } from './useTicket';
import { createTicketBody, createTicketBodyTitleMax } from '../../api/generated/requestSchemas';
import { enqueueEntry } from '../../stores/outboxStore';
import type { TicketData, TicketProperties } from '../../types/board';
import type { BoardRoutes } from '../../types/routes/board';
import { pickChangedFields } from '../../utils/changedFields';
import { type SchemaForm, useApiForm } from '../Common/useApiForm';
import { useAppNavigation } from '../Common/useAppNavigation';

const DEFAULT_PROPERTIES: TicketProperties = {
  status: 'todo',
  priority: 'none',
  points: 0,
  assigneeId: null,
  cycleId: null,
  moduleId: null,
  dueDate: null,
};

// The outbox sends later, so the form must refuse whatever the server would.
const textSchema = z.object({
  title: z.string().trim().pipe(createTicketBody.shape.title),
  description: z.string().trim().pipe(createTicketBody.shape.description.unwrap()),
});
const newTicketSchema = textSchema.extend({
  projectId: z.string(),
  properties: z.custom<TicketProperties>(),
});

export function useNewTicketForm(
  projectId: string,
  { defaults, sourceMessage }: BoardRoutes['TicketForm'],
): SchemaForm<typeof newTicketSchema> {
  const navigation = useAppNavigation();
  const body = sourceMessage?.body.trim() ?? '';
  const title = (body.split('\n')[0] ?? '')
    .slice(0, createTicketBodyTitleMax)
    .replace(/[\uD800-\uDBFF]$/, '');
  return useApiForm({
    schema: newTicketSchema,
    defaultValues: {
      projectId,
      title,
      description: body === title ? '' : body,
      properties: { ...DEFAULT_PROPERTIES, ...defaults },
    },
    async mutationFn({ projectId: selectedProjectId, properties, ...text }) {
      const ticketId = randomUUID();
      const draft = { ...text, ...properties, sourceMessageId: sourceMessage?.id };
      await enqueueEntry(
        'ticket.create',
        ticketId,
        { projectId: selectedProjectId, draft },
        ticketId,
      );
      return ticketId;
    },
    onSaved: (ticketId) =>
      sourceMessage ? navigation.replace('TicketDetail', { ticketId }) : navigation.goBack(),
  });
}

export function useTicketTextForm(
  ticket: TicketData,
  onSaved: () => void,
): SchemaForm<typeof textSchema> {
  const [original] = useState({ title: ticket.title, description: ticket.description ?? '' });
  return useApiForm({
    schema: textSchema,
    defaultValues: original,
    async mutationFn(values) {
      const changes = pickChangedFields(values, original);
      if (Object.keys(changes).length > 0) {
        await queueTicketChanges(ticket, changes);
      }
    },
    onSaved,
  });
}
