import type { Demographics } from '../../domain/demographics';
import { createChangeTimestamp, PENDING_STATUS } from '../../domain/sync';
import type { Schemas } from '../api/types';
import { toSessionFields, type Session, type SessionRepository } from './sessionRepository';

export type DemographicsRepository = ReturnType<typeof createDemographicsRepository>;

function getLastChangedAt({ demographicsChange, serverDemographics }: Session) {
  const localChangedAt = demographicsChange?.changedAt ?? null;
  const serverChangedAt = serverDemographics?.changedAt ?? null;
  if (localChangedAt === null || serverChangedAt === null) return localChangedAt ?? serverChangedAt;
  return localChangedAt > serverChangedAt ? localChangedAt : serverChangedAt;
}

export function createDemographicsRepository({ updateSession }: SessionRepository) {
  function saveDemographics({ ageBand, country }: Demographics) {
    return updateSession((session) => {
      const changedAt = createChangeTimestamp(getLastChangedAt(session), Date.now());
      return { demographicsChange: { ageBand, country, changedAt, ...PENDING_STATUS } };
    });
  }

  /** A change made after `sentChangedAt`, during the request, stays pending. */
  function completeUpload(sentChangedAt: string, me: Schemas['Me']) {
    return updateSession(({ demographicsChange: change }) => ({
      ...toSessionFields(me),
      demographicsChange: change?.changedAt === sentChangedAt ? null : change,
    }));
  }

  function failUpload(sentChangedAt: string, failureCode: string) {
    return updateSession(({ demographicsChange: change }) =>
      change?.changedAt === sentChangedAt
        ? { demographicsChange: { ...change, syncState: 'failed', failureCode } }
        : {},
    );
  }

  function retryChange() {
    return updateSession(({ demographicsChange: change }) => ({
      demographicsChange: change && { ...change, ...PENDING_STATUS },
    }));
  }

  function discardChange() {
    return updateSession(({ demographicsChange: change }) =>
      change?.syncState === 'failed' ? { demographicsChange: null } : {},
    );
  }

  return { saveDemographics, completeUpload, failUpload, retryChange, discardChange };
}
