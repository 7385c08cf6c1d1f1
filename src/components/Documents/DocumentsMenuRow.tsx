import type { ReactNode } from 'react';

import { useAppNavigation } from '../../hooks/Common/useAppNavigation';
import { useDocumentCount } from '../../hooks/Documents/useDocuments';
import { formatCount } from '../../utils/text';
import IconTile from '../Common/IconTile';
import ListRow from '../Common/ListRow';

export default function DocumentsMenuRow(): ReactNode {
  const navigation = useAppNavigation();
  const fileCount = useDocumentCount();
  return (
    <ListRow
      title="Documents"
      aria-label="Documents"
      subtitle={fileCount ? formatCount(fileCount, 'file') : 'Store, share and sign files'}
      leading={<IconTile icon="folder-outline" fill="background" />}
      hasChevron
      onPress={() => navigation.navigate('Documents')}
    />
  );
}
