import type { ReactNode } from 'react';

import MessageQuote from '../../components/Chat/MessageQuote';
import FormScreen from '../../components/Common/FormScreen';
import FormTextField from '../../components/Common/FormTextField';
import { useReportMessageForm } from '../../hooks/Chat/useMessageReports';
import type { ScreenProps } from '../../types/routes';

export default function ReportMessageScreen({ route }: ScreenProps<'ReportMessage'>): ReactNode {
  const { message } = route.params;
  const form = useReportMessageForm(message.id);
  return (
    <FormScreen title="Report message" form={form} submitLabel="Send report">
      <MessageQuote message={message} />
      <FormTextField
        control={form.control}
        name="reason"
        label="What’s wrong with it?"
        hint="Every admin sees your name, this text and who wrote the message. They can’t read private conversations that they aren’t in, so quote what they need to know."
        multiline
        autoFocus
      />
    </FormScreen>
  );
}
