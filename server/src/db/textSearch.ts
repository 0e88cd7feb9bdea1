import { sql, type RawBuilder, type SqlBool } from 'kysely';

/** `%` and `_` in the term are plain characters. */
function contains(column: string, term: string): RawBuilder<SqlBool> {
  return sql`${sql.ref(column)} like ${`%${term.replace(/[!%_]/g, '!$&')}%`} escape '!'`;
}

/** Whether a column of folded text holds any of the terms. */
export function containsAny(column: string, terms: string[]): RawBuilder<SqlBool> {
  const tests = terms.map((term) => contains(column, term));
  const any = sql<SqlBool>`(${sql.join(tests, sql` or `)})`;
  // A phone number is sought as typed and as bare digits. Digits that both hold rule out most rows in one test.
  const shared = terms[0]?.match(/\d{3,}/g)?.findLast((digits) => terms.every((term) => term.includes(digits)));
  return shared && terms.length > 1 ? sql`(${contains(column, shared)} and ${any})` : any;
}
