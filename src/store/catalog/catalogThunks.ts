import { createAppThunk } from '../createAppThunk';

export const syncCatalog = createAppThunk('catalog/sync', (_, { extra }) =>
  extra.catalog.syncCatalog(),
);
