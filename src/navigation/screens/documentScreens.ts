import type { DocumentRoutes } from '../../types/routes/documents';
import DocumentDetailScreen from '../../views/Documents/DocumentDetailScreen';
import DocumentSearchScreen from '../../views/Documents/DocumentSearchScreen';
import DocumentsScreen from '../../views/Documents/DocumentsScreen';
import TrashScreen from '../../views/Documents/TrashScreen';
import type { ScreenMap } from '../ScreenStack';

export const documentScreens: ScreenMap<DocumentRoutes> = {
  Documents: { component: DocumentsScreen },
  DocumentDetail: { component: DocumentDetailScreen },
  DocumentSearch: { component: DocumentSearchScreen },
  Trash: { component: TrashScreen },
};
