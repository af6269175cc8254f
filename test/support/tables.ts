/** The names of Madang's tables, quoted, without the counters and what triggers derive. */
export async function tablesOf(connection) {
  const { rows } = await connection.query(
    `select quote_ident(tablename) as name from pg_tables
     where schemaname = 'public' and tablename not in ('rate_limits', 'list_digests') order by tablename`,
  );
  return rows.map(({ name }) => name);
}

/** Every row of these tables, by table, in an order that depends on their content alone. */
export async function readRows(connection, tables) {
  const columns = tables.map((name) => `array(select to_jsonb(t) from ${name} t order by t::text) as ${name}`);
  return (await connection.query(`select ${columns.join()}`)).rows[0];
}

/** Replaces what these tables hold. Foreign keys are checked as a statement ends, so each step is one statement. */
export async function writeRows(connection, rowsByTable) {
  const together = (stepFor) => {
    const steps = Object.keys(rowsByTable).map((name, index) => `step${index} as (${stepFor(name)})`);
    return `with ${steps.join()} select`;
  };
  const insert = (name) =>
    `insert into "${name}" overriding system value
     select * from jsonb_populate_recordset(null::"${name}", $1::jsonb -> '${name}')`;

  await connection.query(together((name) => `delete from "${name}"`));
  await connection.query(together(insert), [rowsByTable]);
}
