import { timestamp } from 'drizzle-orm/pg-core';

/** Millisecond precision, so that a stored value round-trips through a JavaScript `Date`. */
export function timestamptz() {
  return timestamp({ withTimezone: true, precision: 3 });
}
