import { z } from 'zod';
import { ERROR_STATUS_CODES } from './error-codes.js';

const fieldErrorSchema = z
  .object({
    field: z.string().describe('Dotted path of the field, such as `options.0.textRu`.'),
    code: z.string().describe('`required`, `tooLong`, `outOfRange`, `invalid` or a rule name.'),
  })
  .meta({ id: 'FieldError' });

export const errorResponseSchema = z
  .object({
    statusCode: z.int(),
    code: z.enum(Object.keys(ERROR_STATUS_CODES)).meta({ id: 'ErrorCode' }),
    message: z.string().describe('Technical English for developers; not shown to users.'),
    fieldErrors: z.array(fieldErrorSchema).optional(),
  })
  .meta({ id: 'ErrorResponse' });

export type FieldError = z.infer<typeof fieldErrorSchema>;
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
