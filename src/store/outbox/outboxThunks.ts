import { createAppThunk } from '../createAppThunk';

/** Sends the pending items now, ignoring the backoff, and downloads other devices' changes. */
export const syncNow = createAppThunk('outbox/syncNow', (_, { extra }) =>
  extra.outbox.refreshAccount(),
);

export const retryOutboxItem = createAppThunk('outbox/retryItem', (itemId: string, { extra }) =>
  extra.outbox.retryItem(itemId),
);

export const discardOutboxItem = createAppThunk('outbox/discardItem', (itemId: string, { extra }) =>
  extra.outbox.discardItem(itemId),
);
