import { createAppThunk } from '../createAppThunk';

export const retryOutboxItem = createAppThunk('outbox/retryItem', (itemId: string, { extra }) =>
  extra.outbox.retryItem(itemId),
);

export const discardOutboxItem = createAppThunk('outbox/discardItem', (itemId: string, { extra }) =>
  extra.outbox.discardItem(itemId),
);
