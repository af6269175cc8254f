import { hash } from 'node:crypto';
import type { Pool } from 'pg';
import { RateLimiterMemory, RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { DAY, SECOND } from '@/constants/time';
import { rateLimited } from './refusal';

export type Allowance = {
  name: string;
  points: number;
  perMs: number;
  /** Counted by each process alone, for a path too hot to ask the database. */
  inMemory?: boolean;
};

const REMEMBERED: Allowance = { name: 'remembered', points: 1, perMs: 365 * DAY };

/** Counts what each key has used of an allowance. `scale` multiplies every allowance. */
export class Limiter {
  private readonly counters = new Map<Allowance, RateLimiterMemory | RateLimiterPostgres>();

  constructor(
    private readonly pool: Pool,
    private readonly scale: number,
  ) {}

  scaled(limit: number) {
    return Math.ceil(limit * this.scale);
  }

  /** Refuses once the key is past its allowance. */
  async spend(allowance: Allowance, key: string, points = 1) {
    try {
      await this.counterFor(allowance).consume(storedKey(allowance, key), points);
    } catch (error) {
      throw error instanceof RateLimiterRes ? rateLimited() : error;
    }
  }

  async refund(allowance: Allowance, key: string) {
    await this.counterFor(allowance).reward(storedKey(allowance, key));
  }

  /** Notes for a year that the key has proved itself, so that it can be given an allowance of its own. */
  async remember(key: string) {
    await this.counterFor(REMEMBERED).set(storedKey(REMEMBERED, key), 1, REMEMBERED.perMs / SECOND);
  }

  async remembers(key: string) {
    return (await this.counterFor(REMEMBERED).get(storedKey(REMEMBERED, key))) !== null;
  }

  private counterFor(allowance: Allowance) {
    let counter = this.counters.get(allowance);
    if (!counter) {
      const { name, points, perMs, inMemory } = allowance;
      const rule = { points: this.scaled(points), duration: perMs / SECOND };
      const table = { storeClient: this.pool, storeType: 'pool', tableName: 'rate_limits', tableCreated: true };
      // Only counters that share the table need a prefix, and adding one to each frame's key costs more than counting it.
      counter = inMemory
        ? new RateLimiterMemory({ ...rule, keyPrefix: '' })
        : new RateLimiterPostgres({ ...rule, ...table, keyPrefix: name });
      this.counters.set(allowance, counter);
    }
    return counter;
  }
}

// Hashed, so that the table holds no addresses and every key fits its column.
const storedKey = (allowance: Allowance, key: string) => (allowance.inMemory ? key : hash('sha256', key, 'base64url'));
