import { z } from 'zod';
import { normalizeText } from './content.rules.js';

// Field rules that the curator's requests and the catalog files share.

export function createTextSchema(maxLength: number) {
  return (
    z
      .string()
      .overwrite(normalizeText)
      .max(maxLength)
      // PostgreSQL cannot store NUL or an unpaired surrogate.
      .refine((text) => !/[\0\p{Surrogate}]/u.test(text), 'invalidCharacter')
  );
}

export function createRangeSchema({ min, max }: { min: number; max: number }) {
  return z.int().min(min).max(max);
}

/** A refinement for a list. Items in which `field` is undefined or false may repeat. */
export function rejectDuplicates<Field extends string>(field: Field) {
  return (items: Partial<Record<Field, unknown>>[], context: z.RefinementCtx) => {
    const seenValues = new Set<unknown>();
    for (const [index, { [field]: value }] of items.entries()) {
      if (value && seenValues.has(value)) {
        context.addIssue({ code: 'custom', path: [index, field], message: 'duplicate' });
      }
      seenValues.add(value);
    }
  };
}
