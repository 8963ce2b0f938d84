import { expect } from '@playwright/test';
import { create } from 'axios';
import type { Backend } from '../../dev/backend/startBackend';
import type { Schemas } from '../../src/services/api/types';
import type { Curator } from './curator';
import type { Phone } from './phone';

const TRUTH_MERCY_OPTIONS = [
  { textEn: 'Tell her.', textRu: 'Расскажу.', wPragIdeal: 0, wIndColl: 0, wTruthMercy: -2 },
  { textEn: 'Spare her.', textRu: 'Промолчу.', wPragIdeal: 0, wIndColl: 0, wTruthMercy: 2 },
];

/** Creates one title with the dilemmas "Scene 1" to "Scene `count`", each with Truth first. */
export async function createTruthDilemmas(curator: Curator, count: number) {
  const { id: titleId } = await curator.createTitle();
  const dilemmas: Schemas['CuratorDilemma'][] = [];
  for (let number = 1; number <= count; number += 1) {
    const fields = { titleId, headingEn: `Scene ${number}`, options: TRUTH_MERCY_OPTIONS };
    dilemmas.push(await curator.createDilemma(fields));
  }
  return dilemmas;
}

/** Votes for the first option of each dilemma with the account of `phone`, as another device would. */
export async function castRemoteVotes(
  backend: Backend,
  phone: Phone,
  dilemmas: Schemas['CuratorDilemma'][],
): Promise<void> {
  // The app creates its account in the background.
  const readRefreshToken = async () => (await phone.readStorage('secureStorage')).secret;
  await expect.poll(readRefreshToken).toBeDefined();

  const client = create({ baseURL: backend.url, proxy: false });
  const { data } = await client.post<Schemas['AccessToken']>('/auth/refresh', {
    refreshToken: await readRefreshToken(),
  });
  const headers = { Authorization: `Bearer ${data.accessToken}` };
  for (const { id, options } of dilemmas) {
    await client.put(`/votes/${id}`, { optionId: options[0]?.id }, { headers });
  }
}
