import {
  dismissMessageReport,
  listMessageReports,
  type MessageReportResponse,
  reportMessage,
} from '../../api/generated';
import { reportMessageBody } from '../../api/generated/requestSchemas';
import { type SchemaForm, useApiForm } from '../Common/useApiForm';
import { type ApiMutation, useApiMutation } from '../Common/useApiMutation';
import { useAppNavigation } from '../Common/useAppNavigation';
import { type PagedQuery, usePagedQuery } from '../Common/usePagedQuery';

export function useMessageReports(): PagedQuery<MessageReportResponse> {
  return usePagedQuery({
    queryKey: ['messageReports'],
    fetchPage: (cursor, options) => listMessageReports({ cursor }, options),
    meta: {
      refreshOn: ['message_report.changed', 'message.deleted', 'channel.changed'],
      isPersisted: false,
    },
  });
}

export function useReportMessageForm(messageId: string): SchemaForm<typeof reportMessageBody> {
  const navigation = useAppNavigation();
  return useApiForm({
    schema: reportMessageBody,
    defaultValues: { reason: '' },
    mutationFn: (values) => reportMessage(messageId, values),
    changes: ['message_report.changed'],
    successMessage: 'Reported to the admins',
    onSaved: () => navigation.goBack(),
  });
}

export function useDismissReport(): ApiMutation<string> {
  return useApiMutation<string>({
    mutationFn: dismissMessageReport,
    changes: ['message_report.changed'],
  });
}
