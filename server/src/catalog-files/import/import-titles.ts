import { randomUUID } from 'node:crypto';
import { createFieldError } from '../../catalog/editing/content-changes.js';
import { createDilemma, updateDilemma } from '../../catalog/editing/edit-dilemma.js';
import { createTitle, updateTitle } from '../../catalog/editing/edit-title.js';
import { type Concept, listConcepts } from '../../catalog/repositories/concepts.repository.js';
import { listDilemmas, type Option } from '../../catalog/repositories/dilemmas.repository.js';
import { listTitles, type Title } from '../../catalog/repositories/titles.repository.js';
import { getDefaultDilemmaStatus, type OptionEntry } from '../catalog-file.schemas.js';
import { CONCEPTS_FILE } from '../catalog-layout.js';
import { convertDilemmaEntry, convertOptionEntry, convertTitleEntry } from '../entry-to-content.js';
import type { ImportRun } from './import-run.js';
import type { TitleFile } from '../read-catalog.js';

/** Stored titles, dilemmas and statuses that the files omit are left as they are. */
export async function importTitles(run: ImportRun, titleFiles: TitleFile[]): Promise<void> {
  const { edit } = run;
  const storedTitles = await listTitles(edit.transaction);
  const concepts = await listConcepts(edit.transaction);

  for (const titleFile of titleFiles) {
    const { slug, file } = titleFile;
    const stored = storedTitles.find((title) => title.slug === slug);
    const status = titleFile.declaredStatus ?? stored?.status ?? titleFile.status;
    const title = stored ?? { id: randomUUID(), status };
    const changes = { ...convertTitleEntry(titleFile), status };
    await run.importItem({ kind: 'titles', file }, stored, changes, () =>
      stored
        ? updateTitle(edit, stored, changes)
        : createTitle(edit, { id: title.id, slug, createdBy: null }, changes),
    );
    await importDilemmas(run, title, { ...titleFile, status }, concepts);
  }
}

async function importDilemmas(
  run: ImportRun,
  title: Pick<Title, 'id' | 'status'>,
  { file, status: importedTitleStatus, dilemmas: entries }: TitleFile,
  concepts: Concept[],
): Promise<void> {
  const storedDilemmas = await listDilemmas(run.edit.transaction, { titleId: title.id });

  for (const entry of entries) {
    const { slug, field } = entry;
    const stored = storedDilemmas.find((dilemma) => dilemma.slug === slug);
    const conceptId = concepts.find((concept) => concept.slug === entry.concept)?.id ?? null;
    if (entry.concept !== null && conceptId === null) {
      const message = `No concept "${entry.concept}" in ${CONCEPTS_FILE} or in the database`;
      run.errors.push({ file, field: `${field}.concept`, message });
    }
    const changes = {
      ...convertDilemmaEntry(entry),
      ...identifyOptions(entry.options, stored?.options ?? []),
      conceptId,
      status:
        entry.declaredStatus ?? stored?.status ?? getDefaultDilemmaStatus(importedTitleStatus),
    };
    await run.importItem({ kind: 'dilemmas', file, field }, stored, changes, () => {
      if (title.status === 'draft' && changes.status !== 'draft' && !run.isUpdateAllowed) {
        const message = 'This dilemma would publish a stored draft title, which requires --update';
        throw createFieldError('status', 'invalidStatusChange', message);
      }
      return stored
        ? updateDilemma(run.edit, stored, changes)
        : createDilemma(run.edit, { id: randomUUID(), titleId: title.id, slug }, changes);
    });
  }
}

/** Options are matched by slug, so that reordering a file never moves a vote to other text. */
function identifyOptions(entries: OptionEntry[], storedOptions: Option[]) {
  const options = entries.map((entry) => ({
    ...convertOptionEntry(entry),
    id: storedOptions.find(({ slug }) => slug === entry.slug)?.id ?? randomUUID(),
  }));
  const characterOptionIndex = entries.findIndex((entry) => entry.isCharacterChoice);
  return { options, characterOptionId: options[characterOptionIndex]?.id ?? null };
}
