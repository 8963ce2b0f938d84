import { sql } from 'drizzle-orm';

/**
 * An array placeholder of a prepared statement. The subquery hides the array's length from the
 * planner, which would otherwise plan each execution anew.
 */
export function bindArray(name: string, type: 'uuid' | 'timestamptz') {
  const arrayType = sql.raw(`${type}[]`);
  // Without the outer cast, `= any(…)` would compare with the subquery's rows.
  return sql`(select ${sql.placeholder(name)}::${arrayType})::${arrayType}`;
}
