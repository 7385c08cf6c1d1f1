import type { ReactNode } from 'react';

import RecordScreen from '../../components/Common/RecordScreen';
import DocumentMenu from '../../components/Documents/DocumentMenu';
import DocumentOverview from '../../components/Documents/DocumentOverview';
import DocumentSigningBar from '../../components/Documents/DocumentSigningBar';
import { useDocument } from '../../hooks/Documents/useDocuments';
import type { ScreenProps } from '../../types/routes';

export default function DocumentDetailScreen({
  navigation,
  route,
}: ScreenProps<'DocumentDetail'>): ReactNode {
  const documentQuery = useDocument(route.params.documentId);
  return (
    <RecordScreen
      query={documentQuery}
      title="Document"
      renderActions={(document) => (
        <DocumentMenu document={document} onTrashed={navigation.goBack} />
      )}
      renderFooter={(document) => <DocumentSigningBar document={document} />}
    >
      {(document) => <DocumentOverview document={document} />}
    </RecordScreen>
  );
}
