import * as v from 'valibot';
import { FailureError } from '../../domain/failure';
import type { KeyValueStorage } from '../adapters/types';
import { createMutex } from '../createMutex';

/** Documents whose key has this prefix are removed with the account. */
export const ACCOUNT_KEY_PREFIX = 'account/';

export interface DocumentDefinition<Value> {
  key: string;
  /** The format version, stored beside the value. */
  version: number;
  schema: v.GenericSchema<unknown, Value>;
}

export type DocumentStorage = ReturnType<typeof createDocumentStorage>;

const envelopeSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ version: v.number(), data: v.unknown() }),
);

export function throwStorageFailure(cause: unknown): never {
  throw new FailureError({ kind: 'storage' }, cause);
}

/** Versioned, validated JSON documents. Writes and removals are applied in call order. */
export function createDocumentStorage(storage: KeyValueStorage) {
  const { runExclusive } = createMutex();

  /**
   * Resolves with null when the document is missing or invalid. Rejects when it is unreadable or
   * has another format version: its data may be intact, so the caller must not overwrite it.
   */
  async function readDocument<Value>({ key, version, schema }: DocumentDefinition<Value>) {
    const text = await storage.getItem(key).catch(throwStorageFailure);
    const envelope = v.safeParse(envelopeSchema, text);
    if (!envelope.success) return null;
    if (envelope.output.version !== version) {
      throwStorageFailure(
        new Error(`Document "${key}" has version ${envelope.output.version}, expected ${version}`),
      );
    }
    const result = v.safeParse(schema, envelope.output.data);
    return result.success ? result.output : null;
  }

  function writeDocument<Value>({ key, version }: DocumentDefinition<Value>, data: Value) {
    const text = JSON.stringify({ version, data });
    return runExclusive(() => storage.setItem(key, text)).catch(throwStorageFailure);
  }

  async function listKeys(keyPrefix: string) {
    const keys = await storage.getAllKeys().catch(throwStorageFailure);
    return keys.filter((key) => key.startsWith(keyPrefix));
  }

  function removeDocuments(keyPrefix: string) {
    return runExclusive(async () => {
      const keys = await listKeys(keyPrefix);
      if (keys.length > 0) await storage.removeItems(keys).catch(throwStorageFailure);
    });
  }

  return { readDocument, writeDocument, listKeys, removeDocuments };
}
