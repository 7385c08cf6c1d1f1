import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { FolderResponse } from '../../api/generated';
import { layout, spacing } from '../../config/theme';
import { useAppNavigation } from '../../hooks/Common/useAppNavigation';
import { useIsLargeText } from '../../hooks/Common/useIsLargeText';
import type { PagedQuery } from '../../hooks/Common/usePagedQuery';
import { describeFolderContents } from '../../utils/documentLabels';
import AppText from '../Common/AppText';
import Card from '../Common/Card';
import Icon from '../Common/Icon';
import NextPageStatus from '../Common/NextPageStatus';
import SectionHeader from '../Common/SectionHeader';

interface FolderGridProps {
  folders: PagedQuery<FolderResponse>;
}

export default function FolderGrid({ folders }: FolderGridProps): ReactNode {
  const navigation = useAppNavigation();
  const isLargeText = useIsLargeText();
  if (!folders.data?.length) {
    return null;
  }
  return (
    <>
      <SectionHeader
        title="Folders"
        detail={folders.hasNextPage ? undefined : folders.data.length}
      />
      <View style={styles.grid}>
        {folders.data.map((folder) => (
          <View key={folder.id} style={[styles.cell, isLargeText && styles.fullWidthCell]}>
            <Card
              accessibilityLabel={`${folder.name}, ${describeFolderContents(folder)}`}
              style={styles.card}
              onPress={() => navigation.push('Documents', { folderId: folder.id })}
            >
              <Icon name="folder" size={28} color="accentText" />
              <View style={layout.fill}>
                <AppText variant="bodyMedium" numberOfLines={2}>
                  {folder.name}
                </AppText>
                <AppText variant="caption" color="textMuted" numberOfLines={1}>
                  {describeFolderContents(folder)}
                </AppText>
              </View>
            </Card>
          </View>
        ))}
      </View>
      <NextPageStatus query={folders} />
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', padding: spacing.md },
  cell: { width: '50%', padding: spacing.xs },
  fullWidthCell: { width: '100%' },
  card: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
});
