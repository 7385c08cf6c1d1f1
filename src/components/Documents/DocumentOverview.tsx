import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import type { DocumentResponse } from '../../api/generated';
import { layout, radius, spacing } from '../../config/theme';
import { useAppNavigation } from '../../hooks/Common/useAppNavigation';
import { useDisclosure } from '../../hooks/Common/useDisclosure';
import { useShareStoredFile } from '../../hooks/Common/useFileSharing';
import { useMember } from '../../hooks/Common/useMembers';
import { useSharePdf } from '../../hooks/Sales/useSharePdf';
import { formatDateTime } from '../../utils/dates';
import { formatFileSize, getFileExtension, removeFileExtension } from '../../utils/files';
import { joinDetails } from '../../utils/text';
import AppText from '../Common/AppText';
import Button from '../Common/Button';
import Card from '../Common/Card';
import FileIcon from '../Common/FileIcon';
import Icon from '../Common/Icon';
import ImageViewer from '../Common/ImageViewer';
import MemberAvatar from '../Common/MemberAvatar';
import PropertyRow from '../Common/PropertyRow';
import RowGroup from '../Common/RowGroup';
import Thumbnail from '../Common/Thumbnail';
import SigningStatusCard from '../Signing/SigningStatusCard';

interface DocumentOverviewProps {
  document: DocumentResponse;
}

export default function DocumentOverview({ document }: DocumentOverviewProps): ReactNode {
  const { id, file, folderId, createdBy, signingRequest } = document;
  const navigation = useAppNavigation();
  const uploader = useMember(createdBy);
  const viewer = useDisclosure();
  const fileSharing = useShareStoredFile();
  const { sharePdf, isPreparing } = useSharePdf(
    `/api/documents/${id}/signed-copy`,
    `${removeFileExtension(file.name)} (signed)`,
  );
  return (
    <View style={layout.screenContent}>
      {file.thumbnailUrl && (
        <Pressable
          role="button"
          aria-label="View full screen"
          style={({ pressed }) => pressed && layout.pressed}
          onPress={viewer.open}
        >
          <Thumbnail file={file} style={styles.preview} />
        </Pressable>
      )}
      <Card style={styles.card}>
        <View style={styles.heading}>
          <FileIcon fileName={file.name} fill="background" />
          <View style={layout.fill}>
            <AppText role="heading" variant="headline" selectable>
              {file.name}
            </AppText>
            <AppText variant="label" color="textMuted">
              {joinDetails(
                getFileExtension(file.name).toUpperCase(),
                formatFileSize(file.sizeBytes),
              )}
            </AppText>
          </View>
        </View>
        <Button
          label="Open or save"
          icon="export-variant"
          variant="secondary"
          isLoading={fileSharing.isPending}
          onPress={() => fileSharing.mutate(file.id)}
        />
      </Card>
      {signingRequest && (
        <SigningStatusCard signingRequest={signingRequest}>
          {signingRequest.status === 'signed' && (
            <Button label="Open signed copy" isLoading={isPreparing} onPress={sharePdf} />
          )}
        </SigningStatusCard>
      )}
      <RowGroup>
        <PropertyRow
          label="Folder"
          value={document.folderName ?? 'Documents'}
          leading={<Icon name="folder-outline" size={20} />}
          onPress={() => navigation.navigate('Documents', { folderId: folderId ?? undefined })}
        />
        <PropertyRow
          label="Added by"
          value={uploader?.displayName ?? ''}
          leading={<MemberAvatar userId={createdBy} size={24} />}
        />
        <PropertyRow
          label="Added"
          value={formatDateTime(document.createdAt)}
          leading={<Icon name="calendar-blank-outline" size={20} />}
        />
      </RowGroup>
      {viewer.isOpen && <ImageViewer file={file} onClose={viewer.close} />}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { width: '100%', height: 'auto', aspectRatio: 4 / 3, borderRadius: radius.xl },
  card: { gap: spacing.md },
  heading: { flexDirection: 'row', gap: spacing.md },
});
