import type * as z from 'zod';
import { parseJsonAs } from '@/domain/json';
import type { KeyValueStore } from './device/Device';

export type Records<Value> = {
  get(id: string): Promise<Value | undefined>;
  all(): Promise<Value[]>;
  put(id: string, value: Value): Promise<void>;
  remove(id: string): Promise<void>;
};

/** JSON records under one prefix. Stored state is parsed, not trusted: a record that does not fit counts as absent. */
export const recordsIn = <Value>(storage: KeyValueStore, prefix: string, schema: z.ZodType<Value>): Records<Value> => ({
  get: async (id) => parseJsonAs(schema, await storage.get(prefix + id)),
  all: async () =>
    (await storage.values(prefix)).map((text) => parseJsonAs(schema, text)).filter((value) => value !== undefined),
  put: (id, value) => storage.set(prefix + id, JSON.stringify(value)),
  remove: (id) => storage.remove(prefix + id),
});

/** For a write to the cache, whose failure costs only a fetch at the next start. */
export function tolerateCacheFailure() {}
