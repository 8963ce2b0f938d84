import * as v from 'valibot';
import { AGE_BANDS } from '../../domain/demographics';
import { LOCALES } from '../../domain/locale';
import type { Schemas } from '../api/types';
import { createMutex } from '../createMutex';
import { createObservable } from '../createObservable';
import type { DocumentStorage } from './documentStorage';
import { syncStatusEntries, timestampSchema } from './syncSchemas';

const userSchema = v.object({
  id: v.string(),
  isAnonymous: v.boolean(),
  isCurator: v.boolean(),
  email: v.nullable(v.string()),
  /** The locale that the server holds, which can lag behind the preference. */
  locale: v.picklist(LOCALES),
});

const serverDemographicsSchema = v.object({
  ageBand: v.nullable(v.picklist(AGE_BANDS)),
  country: v.nullable(v.string()),
  changedAt: v.nullable(timestampSchema),
});

const demographicsChangeSchema = v.object({
  ...serverDemographicsSchema.entries,
  ...syncStatusEntries,
  changedAt: timestampSchema,
});

// Each field has its own fallback, so that one invalid field does not reset the others.
const sessionSchema = v.object({
  phase: v.fallback(v.picklist(['welcome', 'onboarding', 'ready', 'accountRecovery']), 'welcome'),
  /** Null until the account has been downloaded. Nothing is uploaded before that. */
  user: v.fallback(v.nullable(userSchema), null),
  serverDemographics: v.fallback(v.nullable(serverDemographicsSchema), null),
  /** A local change that the server has not accepted yet. */
  demographicsChange: v.fallback(v.nullable(demographicsChangeSchema), null),
  /** `DELETE /me` may have been sent, and its result is unknown. */
  isDeletionPending: v.fallback(v.boolean(), false),
  /** Removal of the account's data from this device has started. */
  isClearPending: v.fallback(v.boolean(), false),
});

export type Session = v.InferOutput<typeof sessionSchema>;
export type SessionRepository = ReturnType<typeof createSessionRepository>;

export const INITIAL_SESSION: Session = v.parse(sessionSchema, {});

const sessionDocument = { key: 'session', version: 1, schema: sessionSchema };

/** Returns the session fields that mirror the server's account. Throws for an invalid `me`. */
export function toSessionFields(me: Schemas['Me']): Pick<Session, 'user' | 'serverDemographics'> {
  const demographics = { ...me, changedAt: me.demographicsChangedAt };
  return {
    user: v.parse(userSchema, me),
    serverDemographics: v.parse(serverDemographicsSchema, demographics),
  };
}

export function createSessionRepository(storage: DocumentStorage) {
  const { runExclusive } = createMutex();
  const state = createObservable(INITIAL_SESSION);

  /** `resolveSession` receives the stored session, or null. Its result is not written back. */
  async function loadSession(resolveSession: (storedSession: Session | null) => Session) {
    state.setValue(resolveSession(await storage.readDocument(sessionDocument)));
  }

  /** `state` changes only after the write has succeeded. */
  function updateSession(getChanges: (current: Session) => Partial<Session>) {
    return runExclusive(async () => {
      const nextSession = { ...state.getValue(), ...getChanges(state.getValue()) };
      await storage.writeDocument(sessionDocument, nextSession);
      state.setValue(nextSession);
    });
  }

  function clearSession() {
    return runExclusive(async () => {
      await storage.removeDocuments(sessionDocument.key);
      state.setValue(INITIAL_SESSION);
    });
  }

  return { state, loadSession, updateSession, clearSession };
}
