import countries from 'i18n-iso-countries';
import { z } from 'zod';
import { clientTimestampSchema, idSchema, timestampSchema } from '../validation/common.schemas.js';
import { AGE_BANDS, LOCALES } from './users.rules.js';

const COUNTRY_CODES = new Set(Object.keys(countries.getAlpha2Codes()));

const localeSchema = z.enum(LOCALES).meta({ id: 'Locale' });
const ageBandSchema = z.enum(AGE_BANDS);
const countrySchema = z
  .string()
  .trim()
  .toUpperCase()
  .refine((code) => COUNTRY_CODES.has(code))
  .describe('ISO 3166-1 alpha-2 code.');

export const localeRequestSchema = z.object({ locale: localeSchema }).meta({ id: 'LocaleRequest' });

export const demographicsRequestSchema = z
  .object({
    ageBand: ageBandSchema.nullable(),
    country: countrySchema.nullable(),
    changedAt: clientTimestampSchema.optional(),
  })
  .meta({ id: 'DemographicsRequest' });

export const meSchema = z
  .object({
    id: idSchema,
    isAnonymous: z.boolean(),
    isCurator: z.boolean(),
    email: z.string().nullable(),
    locale: localeSchema,
    ageBand: ageBandSchema.nullable(),
    country: countrySchema.nullable(),
    demographicsChangedAt: timestampSchema.nullable(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Me' });

export type LocaleRequest = z.infer<typeof localeRequestSchema>;
export type DemographicsRequest = z.infer<typeof demographicsRequestSchema>;
export type Me = z.infer<typeof meSchema>;
