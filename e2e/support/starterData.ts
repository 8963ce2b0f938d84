import { expect } from '@playwright/test';
import { runQuery } from '../../dev/backend/database';
import type { Backend } from '../../dev/backend/startBackend';
import type { Bilingual } from '../../src/domain/localizedText';

type NamedRecord = Bilingual<'name'> & { id: string };

async function findRecord(backend: Backend, statement: string, slug: string) {
  const [record] = await runQuery<NamedRecord>(backend.databaseUrl, statement, [slug]);
  if (!record) throw new Error(`The starter catalog has no record with the slug "${slug}"`);
  return record;
}

export function findTitle(backend: Backend, slug: string): Promise<NamedRecord> {
  return findRecord(
    backend,
    'select id, name_en as "nameEn", name_ru as "nameRu" from titles where slug = $1',
    slug,
  );
}

/** `slugPath` is `<title slug>/<dilemma slug>`. The name of a dilemma is its heading. */
export function findDilemma(backend: Backend, slugPath: string): Promise<NamedRecord> {
  return findRecord(
    backend,
    `select dilemmas.id, heading_en as "nameEn", heading_ru as "nameRu"
     from dilemmas join titles on titles.id = title_id
     where titles.slug || '/' || dilemmas.slug = $1`,
    slugPath,
  );
}

/** The copies have no catalog revision, so only a phone that has not synced yet receives them. */
export async function copyDilemmas(backend: Backend, copyCount: number): Promise<void> {
  await runQuery(
    backend.databaseUrl,
    `with source as materialized (
       select *, gen_random_uuid() as copy_id from dilemmas, generate_series(1, $1::integer) as number
     ), inserted_dilemmas as (
       insert into dilemmas (id, title_id, slug, heading_en, heading_ru, setup_en, setup_ru, status)
       select copy_id, title_id, slug || '-copy-' || number, heading_en, heading_ru, setup_en, setup_ru, status
       from source
     )
     insert into options (dilemma_id, slug, "order", text_en, text_ru, w_prag_ideal, w_ind_coll, w_truth_mercy)
     select copy_id, options.slug, options."order", text_en, text_ru, w_prag_ideal, w_ind_coll, w_truth_mercy
     from source join options on dilemma_id = source.id`,
    [copyCount],
  );
}

/**
 * Gives the only signed-in account up to `voteCount` votes, spread over the last 40 days. They lean
 * toward the positive poles, are the same in every run, and leave the tallies unchanged.
 */
export async function insertVoteHistory(backend: Backend, voteCount: number): Promise<void> {
  // The app creates its account in the background.
  await expect
    .poll(() => runQuery(backend.databaseUrl, 'select from refresh_tokens'))
    .toHaveLength(1);
  await runQuery(
    backend.databaseUrl,
    `with dilemma as (
       select dilemmas.id, md5(titles.slug || dilemmas.slug) as seed
       from dilemmas join titles on titles.id = title_id order by seed limit $1
     )
     insert into votes (user_id, dilemma_id, option_id, answered_at)
     select user_id, dilemma.id,
            (select id from options where dilemma_id = dilemma.id
             order by w_prag_ideal + w_ind_coll + 2 * w_truth_mercy + ascii(md5(seed || slug)) % 6 desc, "order"
             limit 1),
            now() - percent_rank() over (order by seed) * interval '40 days'
     from dilemma, refresh_tokens
     on conflict do nothing`,
    [voteCount],
  );
}
