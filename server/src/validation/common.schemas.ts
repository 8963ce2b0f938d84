import { z } from 'zod';

export const idSchema = z.uuid().toLowerCase();

export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());

/** A timestamp in a response. */
export const timestampSchema = z.string().meta({ format: 'date-time' });

/** A timestamp from a phone, whose clock may be wrong by years but not by centuries. */
export const clientTimestampSchema = timestampSchema
  .pipe(z.iso.datetime({ offset: true }))
  .transform((text) => new Date(text))
  .pipe(z.date().min(new Date('1970-01-01T00:00:00Z')).max(new Date('2200-01-01T00:00:00Z')));
