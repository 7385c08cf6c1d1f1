export type ImportRoutes = {
  Import: { recordType: 'customer' | 'lead' | 'deal' | 'inventory_item' | 'ticket' };
};
