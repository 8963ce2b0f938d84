import { randomUUID } from 'node:crypto';
import { createFieldError } from '../catalog/editing/content-changes.js';
import type { DilemmaChanges } from '../catalog/editing/edit-dilemma.js';
import type { Dilemma, Option } from '../catalog/repositories/dilemmas.repository.js';
import type { DilemmaFields, OptionInput } from './curator.schemas.js';
import { generateSlug } from './generate-slug.js';

/** Gives each option of a request its identity. `stored` is undefined for a new dilemma. */
export function toDilemmaChanges(request: DilemmaFields, stored?: Dilemma): DilemmaChanges {
  const { titleId, characterOptionIndex, ...fields } = request;
  if (stored && titleId !== undefined && titleId !== stored.titleId) {
    throw createFieldError('titleId', 'invalid', `titleId cannot change from ${stored.titleId}.`);
  }
  const storedOptions = stored?.options ?? [];
  const options = request.options ? identifyOptions(request.options, storedOptions) : storedOptions;
  const characterOption = findCharacterOption(request, options, stored?.characterOptionId);
  return { ...fields, options, characterOptionId: characterOption?.id ?? null };
}

/**
 * An input is a stored option if it has that option's id, or else its exact text: a request
 * repeated after a lost response does not know the ids that the first one assigned.
 */
function identifyOptions(inputs: OptionInput[], storedOptions: Option[]): Option[] {
  const unmatchedOptions = new Set(
    storedOptions.filter((option) => !inputs.some((input) => input.id === option.id)),
  );
  return inputs.map((input) => {
    const match =
      storedOptions.find((option) => option.id === input.id) ??
      [...unmatchedOptions].find(
        ({ textEn, textRu }) => textEn === input.textEn && textRu === input.textRu,
      );
    if (!match) return { ...input, id: randomUUID(), slug: generateSlug('option') };
    unmatchedOptions.delete(match);
    return { ...input, id: match.id, slug: match.slug };
  });
}

function findCharacterOption(
  request: DilemmaFields,
  options: Option[],
  storedOptionId: string | null = null,
): Option | undefined {
  const { characterOptionIndex, characterOptionId = storedOptionId } = request;
  if (characterOptionIndex === null) return undefined;
  if (characterOptionIndex !== undefined) {
    return getOptionAt(options, characterOptionIndex, 'characterOptionIndex');
  }
  if (characterOptionId === null) return undefined;
  // The stored choice is cleared if this request removes its option.
  if (characterOptionId === storedOptionId) return options.find(({ id }) => id === storedOptionId);

  const index = (request.options ?? options).findIndex(({ id }) => id === characterOptionId);
  return getOptionAt(options, index, 'characterOptionId');
}

function getOptionAt(options: Option[], index: number, field: string): Option {
  const option = options[index];
  if (!option) throw createFieldError(field, 'invalid', `${field} matches no item of options.`);
  return option;
}
