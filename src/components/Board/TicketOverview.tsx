import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import TicketChips from './TicketChips';
import TicketPropertyRows from './TicketPropertyRows';
import TicketTextEditor from './TicketTextEditor';
import { layout, spacing } from '../../config/theme';
import { useChangeTicket } from '../../hooks/Board/useTicket';
import type { Disclosure } from '../../hooks/Common/useDisclosure';
import { useIsOffline } from '../../hooks/Common/useIsOffline';
import { useOpenRecord } from '../../hooks/Common/useOpenRecord';
import type { TicketChanges, TicketData } from '../../types/board';
import AppText from '../Common/AppText';
import Button from '../Common/Button';
import ListRow from '../Common/ListRow';
import RowGroup from '../Common/RowGroup';

interface TicketOverviewProps {
  ticket: TicketData;
  canEdit: boolean;
  textEditor: Disclosure;
}

export default function TicketOverview({
  ticket,
  canEdit,
  textEditor,
}: TicketOverviewProps): ReactNode {
  const changeTicket = useChangeTicket();
  const isOffline = useIsOffline();
  const openRecord = useOpenRecord();
  const { sourceMessage } = ticket;
  const handleChange = canEdit
    ? (changes: TicketChanges) => changeTicket(ticket, changes)
    : undefined;
  const handleEditText = canEdit ? textEditor.open : undefined;
  return (
    <View style={layout.screenContent}>
      {textEditor.isOpen ? (
        <TicketTextEditor ticket={ticket} onClose={textEditor.close} />
      ) : (
        <View style={styles.summary}>
          <AppText role="heading" variant="title" onPress={handleEditText}>
            {ticket.title}
          </AppText>
          <TicketChips properties={ticket} onChange={handleChange} />
          {Boolean(ticket.description) && (
            <AppText color="textSecondary" selectable onPress={handleEditText}>
              {ticket.description}
            </AppText>
          )}
          {ticket.description === '' && canEdit && (
            <Button
              label="Add a description"
              variant="text"
              icon="text"
              isCompact
              onPress={textEditor.open}
              style={styles.textButton}
            />
          )}
          {ticket.description === undefined && (
            <AppText color="textMuted">
              {isOffline
                ? 'The description will load when you reconnect.'
                : 'The description hasn’t loaded yet.'}
            </AppText>
          )}
        </View>
      )}
      <TicketPropertyRows
        projectId={ticket.projectId}
        properties={ticket}
        onChange={handleChange}
      />
      {sourceMessage && (
        <RowGroup>
          <ListRow
            title="View the original message"
            icon="message-text-outline"
            hasChevron
            onPress={() =>
              openRecord({
                recordType: 'message',
                recordId: sourceMessage.id,
                parentId: sourceMessage.channelId,
              })
            }
          />
        </RowGroup>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 6 },
  textButton: { alignSelf: 'flex-start', marginLeft: -spacing.sm },
});
