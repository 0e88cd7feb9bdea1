import { sql, type RawBuilder, type SqlBool } from 'kysely';

/** Whether a column of folded text holds any of the terms, in which `%` and `_` are plain characters. */
export function containsAny(column: string, terms: string[]): RawBuilder<SqlBool> {
  const tests = terms.map((term) => sql`${sql.ref(column)} like ${`%${term.replace(/[!%_]/g, '!$&')}%`} escape '!'`);
  return sql`(${sql.join(tests, sql` or `)})`;
}
