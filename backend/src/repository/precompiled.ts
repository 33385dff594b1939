import type { Compilable, CompiledQuery } from 'kysely';
import type { Db } from '../database/tables';

/** Stored text never holds NUL, so no real value is taken for one of these. */
const standIn = (position: number): string => `\0${position}`;

/**
 * For queries that nearly every request makes: building their SQL costs several times more than running it.
 * `build` must pass its arguments on as values, and never look at them.
 */
export function precompiled<Args extends string[], Row>(
  build: (db: Db, ...args: Args) => Compilable<Row>,
): (db: Db, ...args: Args) => Promise<Row[]> {
  const queries = new WeakMap<Db, CompiledQuery<Row>>();
  return async (db, ...args) => {
    const standIns = args.map((_, position) => standIn(position));
    let query = queries.get(db);
    if (!query) queries.set(db, (query = build(db, ...(standIns as Args)).compile()));
    const parameters = query.parameters.map((value) => args[standIns.indexOf(value as string)] ?? value);
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}
