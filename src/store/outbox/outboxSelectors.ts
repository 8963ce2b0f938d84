import { createSelector } from '@reduxjs/toolkit';
import { listOutboxItems } from '../../services/outbox/outboxItems';
import type { RootState } from '../rootReducer';

const selectOutboxItems = createSelector(
  [(state: RootState) => state.votes, (state: RootState) => state.account.demographicsChange],
  listOutboxItems,
);

export const selectQueueStatus = createSelector(
  [selectOutboxItems, (state: RootState) => state.outbox],
  (items, flushState) => ({
    ...flushState,
    pendingCount: items.filter((item) => item.syncState === 'pending').length,
    failedItems: items.filter((item) => item.syncState === 'failed'),
  }),
);
