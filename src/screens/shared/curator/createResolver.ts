import { toNestErrors } from '@hookform/resolvers';
import type { FieldError, FieldValues, Resolver } from 'react-hook-form';
import { ValidationError, type Schema } from 'yup';

import type { ValidationContext } from '../../../domain/curator/fieldRules';

/**
 * Validates a form with `schema` and reports the first error of each field. Metro resolves
 * `@hookform/resolvers/yup` to CommonJS, which would bundle a second copy of react-hook-form.
 */
export function createResolver<Values extends FieldValues>(
  schema: Pick<Schema<Values>, 'validate'>,
): Resolver<Values, ValidationContext> {
  return async (values, context, options) => {
    try {
      return { values: await schema.validate(values, { abortEarly: false, context }), errors: {} };
    } catch (error) {
      if (!ValidationError.isError(error)) throw error;
      const errorsByPath: Record<string, FieldError> = {};
      for (const { path = '', type = '', message } of error.inner) {
        errorsByPath[path] ??= { type, message };
      }
      return { values: {}, errors: toNestErrors(errorsByPath, options) };
    }
  };
}
