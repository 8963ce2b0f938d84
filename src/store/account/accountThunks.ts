import type { Demographics } from '../../domain/demographics';
import { createAppThunk } from '../createAppThunk';

/** Continue on Welcome. Works offline: the account is created in the background. */
export const startOnboarding = createAppThunk('account/startOnboarding', (_, { extra }) =>
  extra.account.startOnboarding(),
);

/** Save on Onboarding, or Skip when `demographics` is null. */
export const completeOnboarding = createAppThunk(
  'account/completeOnboarding',
  async (demographics: Demographics | null, { extra }) => {
    if (demographics) await extra.outbox.enqueueDemographics(demographics);
    await extra.account.completeOnboarding();
  },
);

export const saveDemographics = createAppThunk(
  'account/saveDemographics',
  (demographics: Demographics, { extra }) => extra.outbox.enqueueDemographics(demographics),
);

/** Uploads pending changes now, ignoring the backoff, then downloads the account and its votes. */
export const refreshAccount = createAppThunk('account/refresh', (_, { extra }) =>
  extra.outbox.refreshAccount(),
);

export const requestEmailCode = createAppThunk(
  'account/requestEmailCode',
  (email: string, { extra }) => extra.account.requestEmailCode(email),
);

/** Links the address, or merges into the account that has it, and enters the `ready` phase. */
export const verifyEmailCode = createAppThunk(
  'account/verifyEmailCode',
  ({ email, code }: { email: string; code: string }, { extra }) =>
    extra.account.verifyEmailCode(email, code),
);

/** Discards unsent changes; the caller warns about them first. */
export const signOut = createAppThunk('account/signOut', (_, { extra }) => extra.account.signOut());

/** After a rejection, `selectIsDeletionPending` tells whether the deletion is still being retried. */
export const deleteMyData = createAppThunk('account/delete', (_, { extra }) =>
  extra.account.deleteAccount(),
);

/** Account recovery: uploads the answers on this device to a new anonymous account. */
export const keepLocalAnswers = createAppThunk('account/keepLocalAnswers', (_, { extra }) =>
  extra.account.keepLocalData(),
);

/** Account recovery: clears the device and returns to the `welcome` phase. */
export const discardLocalAnswers = createAppThunk('account/discardLocalAnswers', (_, { extra }) =>
  extra.account.discardLocalData(),
);
