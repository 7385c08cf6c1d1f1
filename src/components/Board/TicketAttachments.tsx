import { type ReactNode, useState } from 'react';

import type { FileAssetResponse } from '../../api/generated';
import { useRemoveAttachment } from '../../hooks/Board/useTicketAttachments';
import { useShareStoredFile } from '../../hooks/Common/useFileSharing';
import { useOutboxActions, useOutboxEntries } from '../../hooks/Common/useOutbox';
import { useCurrentUser, useWorkspace } from '../../hooks/Common/useSession';
import type { TicketData } from '../../types/board';
import { formatFileSize } from '../../utils/files';
import { joinDetails } from '../../utils/text';
import ButtonRow from '../Common/ButtonRow';
import DeleteButton from '../Common/DeleteButton';
import FileIcon from '../Common/FileIcon';
import IconButton from '../Common/IconButton';
import IconTile from '../Common/IconTile';
import ImageViewer from '../Common/ImageViewer';
import SectionHeader from '../Common/SectionHeader';
import Thumbnail from '../Common/Thumbnail';

interface TicketAttachmentsProps {
  ticket: TicketData;
  canEdit: boolean;
}

export default function TicketAttachments({ ticket, canEdit }: TicketAttachmentsProps): ReactNode {
  const { attachments = [] } = ticket;
  const [viewedImage, setViewedImage] = useState<FileAssetResponse | null>(null);
  const userId = useCurrentUser().id;
  const { isAdmin } = useWorkspace();
  const shareFile = useShareStoredFile();
  const removeAttachment = useRemoveAttachment(ticket.id);
  const { discardEntry } = useOutboxActions();
  const uploads = useOutboxEntries(['ticket.attach'], ticket.id).filter(
    ({ failureMessage, payload }) =>
      failureMessage === null && attachments.every(({ id }) => id !== payload.fileId),
  );
  const count = attachments.length + uploads.length;
  if (count === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title="Attachments" detail={count} />
      {attachments.map((file) => (
        <ButtonRow
          key={file.id}
          title={file.name}
          subtitle={
            shareFile.isPending && shareFile.variables === file.id
              ? 'Downloading…'
              : formatFileSize(file.sizeBytes)
          }
          leading={
            file.thumbnailUrl ? <Thumbnail file={file} /> : <FileIcon fileName={file.name} />
          }
          disabled={shareFile.isPending}
          onPress={() => (file.thumbnailUrl ? setViewedImage(file) : shareFile.mutate(file.id))}
          button={
            canEdit &&
            (isAdmin || file.uploadedBy === userId) && (
              <DeleteButton
                name={file.name}
                message="It’s removed from this ticket for everyone."
                onConfirm={() => removeAttachment.mutate(file.id)}
              />
            )
          }
        />
      ))}
      {uploads.map((entry) => {
        const { name, sizeBytes } = entry.payload.file;
        return (
          <ButtonRow
            key={entry.clientId}
            title={name}
            subtitle={joinDetails(formatFileSize(sizeBytes), 'Pending')}
            leading={<IconTile icon="clock-outline" color="textMuted" />}
            button={
              <IconButton
                icon="close"
                label={`Cancel upload of ${name}`}
                size={20}
                onPress={() => discardEntry(entry)}
              />
            }
          />
        );
      })}
      {viewedImage && <ImageViewer file={viewedImage} onClose={() => setViewedImage(null)} />}
    </>
  );
}
