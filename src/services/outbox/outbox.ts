import type { Demographics } from '../../domain/demographics';
import { isPermanentFailure, toFailure } from '../../domain/failure';
import type { PlayerApi } from '../api/playerApi';
import type { LocalAccount } from '../auth/localAccount';
import type { RemoteAccount } from '../auth/remoteAccount';
import type { Mutex } from '../createMutex';
import type { DemographicsRepository } from '../storage/demographicsRepository';
import type { SessionRepository } from '../storage/sessionRepository';
import type { VoteRepository } from '../storage/voteRepository';
import { DEMOGRAPHICS_ITEM_ID, listOutboxItems, type OutboxItem } from './outboxItems';
import { createTaskRunner, type Task } from './taskRunner';

interface OutboxOptions {
  api: PlayerApi;
  session: SessionRepository;
  votes: VoteRepository;
  demographics: DemographicsRepository;
  localAccount: LocalAccount;
  remoteAccount: RemoteAccount;
  accountMutex: Mutex;
}

export type Outbox = ReturnType<typeof createOutbox>;

/** Stores the user's changes, then sends them and all other account traffic in the background. */
export function createOutbox(options: OutboxOptions) {
  const { api, session, votes, demographics, localAccount, remoteAccount } = options;
  const { state, flushTasks, startFlush } = createTaskRunner(getNextTask, options.accountMutex);
  let isDownloadRequested = false;

  function findPendingItem() {
    const items = listOutboxItems(
      votes.state.getValue(),
      session.state.getValue().demographicsChange,
    );
    return items.find((item) => item.syncState === 'pending');
  }

  function getNextTask(): Task | null {
    const { phase, user, isClearPending, isDeletionPending } = session.state.getValue();
    if (isClearPending) return localAccount.clearAccount;
    if (isDeletionPending) return remoteAccount.completeDeletion;
    if (phase === 'welcome' || phase === 'accountRecovery') return null;
    if (!user) return downloadAccount;
    const item = findPendingItem();
    if (item) return () => uploadItem(item);
    if (isDownloadRequested) return downloadAccount;
    return remoteAccount.isLocaleSynced() ? null : remoteAccount.uploadLocale;
  }

  async function downloadAccount() {
    // The flag stays set after a failure, so a download that stored only the user is repeated.
    isDownloadRequested = true;
    await remoteAccount.downloadAccount();
    isDownloadRequested = false;
  }

  async function sendItem({ kind, payload, changedAt }: OutboxItem) {
    if (kind === 'demographics') {
      const me = await api.putDemographics({ ...payload, changedAt });
      await demographics.completeUpload(changedAt, me);
    } else {
      await votes.completeUpload(payload, await api.sendVote(payload));
    }
  }

  async function uploadItem(item: OutboxItem) {
    try {
      await sendItem(item);
    } catch (error) {
      const failure = toFailure(error);
      if (failure.kind !== 'server' || !isPermanentFailure(failure)) throw error;
      if (item.kind === 'demographics') await demographics.failUpload(item.changedAt, failure.code);
      else await votes.failUpload(item.payload, failure.code);
    }
  }

  /** Resolves once the vote is stored. A null `optionId` removes the vote. */
  async function enqueueVote(dilemmaId: string, optionId: string | null) {
    await votes.saveVote(dilemmaId, optionId);
    startFlush();
  }

  async function enqueueDemographics(values: Demographics) {
    await demographics.saveDemographics(values);
    startFlush();
  }

  async function retryItem(itemId: string) {
    await (itemId === DEMOGRAPHICS_ITEM_ID ? demographics.retryChange() : votes.retryVote(itemId));
    startFlush();
  }

  /** Restores the last known server value at once, and downloads the current one when online. */
  async function discardItem(itemId: string) {
    await (itemId === DEMOGRAPHICS_ITEM_ID
      ? demographics.discardChange()
      : votes.discardVote(itemId));
    isDownloadRequested = true;
    startFlush();
  }

  /** Uploads the pending items, then downloads the account and its votes. */
  function refreshAccount() {
    isDownloadRequested = true;
    return flushTasks();
  }

  /** Resolves once the account exists and no item is pending. */
  async function uploadPendingItems() {
    if (!session.state.getValue().user || findPendingItem()) await flushTasks();
  }

  return {
    state,
    votes: votes.state,
    flushTasks,
    startFlush,
    enqueueVote,
    enqueueDemographics,
    retryItem,
    discardItem,
    refreshAccount,
    uploadPendingItems,
  };
}
