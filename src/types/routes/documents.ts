export type DocumentRoutes = {
  Documents: { folderId?: string } | undefined;
  DocumentDetail: { documentId: string };
  DocumentSearch: undefined;
  Trash: undefined;
};
