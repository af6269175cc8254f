import * as z from 'zod';
import { splitEmailList } from '@/domain/emailList';

const address = (protocol: RegExp, example: string) =>
  z.url({ protocol, error: `must be an address such as ${example}` });

const settingsSchema = z.object({
  DATABASE_URL: address(/^postgres(ql)?$/, 'postgres://user:password@host:5432/madang'),
  JWT_SECRET: z.string().min(32, 'must have 32 characters or more'),
  PUBLIC_URL: address(/^https?$/, 'https://madang.example.com').transform((url) => new URL(url).origin),
  SMTP_URL: address(/^smtps?$/, 'smtps://user:password@mail.example.com'),
  MAIL_FROM: z.string().regex(/^[^\r\n]*\S@\S+$/, 'must be an email address'),
  PORT: z.coerce.number('must be a port number').int().min(0).max(65535).default(3000),
  HOST: z.string().optional(),
  FILES_DIR: z.string().default('data/files'),
  COMPANY_STORAGE_GB: z.coerce.number('must be a number').positive('must be above 0').default(100),
  WEATHER_URL: address(/^https?$/, 'https://weather.example.com').optional(),
  FOUNDER_EMAILS: z
    .string()
    .toLowerCase()
    .transform(splitEmailList)
    .pipe(z.array(z.email('must be email addresses, separated by commas')))
    .optional(),
  TRUSTED_PROXIES: z
    .string()
    .transform((list) => list.trim().split(/[\s,]+/))
    .pipe(
      z.array(
        z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'must list addresses or ranges such as 10.0.0.0/8'),
      ),
    )
    .default([]),
  RATE_LIMIT_SCALE: z.coerce.number('must be a number').positive('must be above 0').default(1),
});

const storageSettingsSchema = settingsSchema.pick({ DATABASE_URL: true, FILES_DIR: true });

export type Settings = z.infer<typeof settingsSchema>;
/** All that a backup or a restore needs. */
export type StorageSettings = z.infer<typeof storageSettingsSchema>;

type Environment = Record<string, string | undefined>;

/** Throws an error that names each missing or bad setting. A blank one counts as unset. */
function read<Parsed>(schema: z.ZodType<Parsed>, environment: Environment): Parsed {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(given);
  if (result.success) return result.data;

  const problems = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return name in given ? `${name}: ${message}` : `${name} is not set`;
  });
  throw new Error(problems.join('; '));
}

export const readSettings = (environment: Environment) => read(settingsSchema, environment);
export const readStorageSettings = (environment: Environment) => read(storageSettingsSchema, environment);
