import { sql } from 'drizzle-orm';
import type { ServiceContext } from './context';

export const isDatabaseUp = ({ db }: ServiceContext) =>
  db.execute(sql`select 1`).then(
    () => true,
    () => false,
  );
