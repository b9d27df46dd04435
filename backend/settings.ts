import { getCountries } from 'libphonenumber-js/min';
import { z } from 'zod';
import type { Yard } from '@/domain';

/** An abbreviation will not do: Intl takes BST for Dhaka, and PostgreSQL's CET has no summer. */
function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return timeZone.includes('/') || timeZone.toUpperCase() === 'UTC';
  } catch {
    return false;
  }
}

const schema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  JWT_SECRET: z.string().min(32, 'must be 32 characters or more'),
  SMTP_URL: z.string().regex(/^smtps?:\/\//, 'must start with smtp:// or smtps://'),
  MAIL_FROM: z.string().includes('@', 'must hold an address such as yard@example.com'),
  MEDIA_DIR: z.string(),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, abort: true, error: 'must be an http:// or https:// address' })
    .refine((url) => new URL(url).pathname === '/', 'must have no path after the host')
    .transform((url) => new URL(url).origin),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(8080),
  COMPANY_NAME: z.string().default('GateTally'),
  CURRENCY: z
    .string()
    .toUpperCase()
    .regex(/^[A-Z]{3}$/, 'must be a code such as EUR')
    .default('USD'),
  TIME_ZONE: z.string().refine(isTimeZone, 'must be a zone such as Europe/Berlin').default('UTC'),
  PHONE_REGION: z
    .string()
    .toUpperCase()
    .pipe(z.enum(getCountries(), 'must be a country code such as DE'))
    .default('US'),
  TRUST_PROXY: z.stringbool('must be true or false').default(false),
  REMINDER_MINUTES: z.coerce.number().min(0).default(10),
});

export type Settings = z.infer<typeof schema>;
type Environment = Record<string, string | undefined>;

function parse<Parsed>(settings: z.ZodType<Parsed>, env: Environment): Parsed {
  const given = Object.fromEntries(
    Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]),
  );
  const result = settings.safeParse(given);
  if (result.success) return result.data;
  const lines = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return given[name] ? `${name}: ${message}` : `${name} is not set`;
  });
  throw new Error(lines.join('\n'));
}

export function readSettings(env: Environment): Settings {
  return parse(schema, env);
}

/** The settings that a command needs to work on the database without serving. */
export function readCommandSettings(
  env: Environment,
): Pick<Settings, 'DATABASE_URL' | YardSetting> {
  return parse(
    schema.pick({ DATABASE_URL: true, COMPANY_NAME: true, CURRENCY: true, TIME_ZONE: true }),
    env,
  );
}

type YardSetting = 'COMPANY_NAME' | 'CURRENCY' | 'TIME_ZONE';

export function yardOf(settings: Pick<Settings, YardSetting>): Yard {
  return {
    companyName: settings.COMPANY_NAME,
    currency: settings.CURRENCY,
    timeZone: settings.TIME_ZONE,
  };
}
