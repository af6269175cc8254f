import * as z from 'zod';
import { personSchema } from '@/types/account';

/** The tRPC queries whose results are kept on disk, by path, each with the schema that it is read back through. */
export const ARCHIVED_QUERIES: Record<string, z.ZodType> = {
  'people.colleagues': z.array(personSchema),
};
