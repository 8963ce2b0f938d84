import type { ArgumentMetadata, PipeTransform } from '@nestjs/common';
import { z } from 'zod';
import { ApiError } from '../errors/api-error.js';

const MAX_FIELD_ERROR_COUNT = 50;

function getFieldErrorCode(issue: z.core.$ZodRawIssue): string {
  if (issue.input === undefined || issue.input === '') return 'required';
  if (issue.code === 'too_big' && issue.origin === 'string') return 'tooLong';
  if (issue.code === 'too_big' || issue.code === 'too_small') return 'outOfRange';
  return 'invalid';
}

/**
 * Validates each parameter that declares a zod schema, as in `@Body({ schema })`.
 * A message that the schema sets itself becomes the field error's `code`.
 */
export class ValidationPipe implements PipeTransform {
  private readonly compiledSchemas = new Map<z.ZodType, z.ZodType>();

  transform(value: unknown, { schema, data: parameterName, type }: ArgumentMetadata): unknown {
    if (!(schema instanceof z.ZodType)) return value;
    const result = this.compileSchema(schema).safeParse(value, { error: getFieldErrorCode });
    if (result.success) return result.data;

    const fieldErrors = result.error.issues.slice(0, MAX_FIELD_ERROR_COUNT).map((issue) => ({
      field: issue.path.join('.') || (parameterName ?? type),
      code: issue.message,
    }));
    const fieldNames = [...new Set(fieldErrors.map(({ field }) => field))].join(', ');
    throw new ApiError('validationFailed', `Invalid fields: ${fieldNames}.`, fieldErrors);
  }

  private compileSchema(schema: z.ZodType): z.ZodType {
    const compiledSchema = this.compiledSchemas.get(schema) ?? z.compile(schema);
    this.compiledSchemas.set(schema, compiledSchema);
    return compiledSchema;
  }
}
