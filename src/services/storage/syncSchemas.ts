import * as v from 'valibot';
import { SYNC_STATES } from '../../domain/sync';

export const timestampSchema = v.pipe(v.string(), v.isoTimestamp());

export const syncStatusEntries = {
  syncState: v.picklist(SYNC_STATES),
  failureCode: v.nullable(v.string()),
};
