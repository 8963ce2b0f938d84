import {
  deleteUnusedConcepts,
  listConcepts,
  upsertConcept,
} from '../../catalog/repositories/concepts.repository.js';
import type { ConceptEntry } from '../catalog-file.schemas.js';
import { CONCEPTS_FILE } from '../catalog-layout.js';
import { convertConceptEntry } from '../entry-to-content.js';
import type { ImportRun } from './import-run.js';

const SOURCE = { kind: 'concepts', file: CONCEPTS_FILE } as const;

export async function importConcepts(run: ImportRun, entries: ConceptEntry[]): Promise<void> {
  const { edit } = run;
  const storedConcepts = await listConcepts(edit.transaction);
  for (const concept of entries.map(convertConceptEntry)) {
    const stored = storedConcepts.find(({ slug }) => slug === concept.slug);
    await run.importItem({ ...SOURCE, field: concept.slug }, stored, concept, async () => {
      await upsertConcept(edit.transaction, {
        ...concept,
        revision: await edit.allocateRevision(),
      });
    });
  }
}

/** The editor cannot delete a concept, so an update deletes the unused ones that its list omits. */
export async function deleteOmittedConcepts(
  run: ImportRun,
  entries: ConceptEntry[],
): Promise<void> {
  if (!run.isUpdateAllowed || entries.length === 0) return;
  const listedSlugs = entries.map((entry) => entry.slug);
  for (const concept of await deleteUnusedConcepts(run.edit.transaction, listedSlugs)) {
    await run.edit.markDeleted(concept);
    run.records.push({ ...SOURCE, field: concept.slug, outcome: 'deleted' });
  }
}
