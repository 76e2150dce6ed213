import { z } from 'zod';

import { OperatorError } from './operator-error';

export function wholeNumber(min: number, max: number): z.ZodType<number> {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number({ error }).int().min(min).max(max);
}

function commaList(item: z.ZodType<string, string>): z.ZodType<string[]> {
  return z
    .string()
    .transform((text) => text.split(',').map((part) => part.trim()))
    .pipe(z.array(item))
    .default([]);
}

const address = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], {
  error: 'must list IP addresses or ranges, such as 10.0.0.0/8',
});

const origin = z
  .url({ protocol: /^https?$/, error: 'must list origins, such as https://app.example.com' })
  .transform((text) => new URL(text).origin);

const configSchema = z.object({
  DATABASE_URL: z
    .string({ error: 'must be set to postgresql://USER:PASSWORD@HOST/DATABASE' })
    .regex(/^postgres(ql)?:\/\//)
    .refine(
      (url) => URL.canParse(url.replace('@/', '@socket/')),
      'must be a URL, with any # / ? in its password percent-encoded',
    ),
  HOST: z.string().default('127.0.0.1'),
  PORT: wholeNumber(0, 65_535).default(8080),
  TRUSTED_PROXIES: commaList(address),
  ALLOWED_ORIGINS: commaList(origin),
  RATE_LIMIT_PER_MINUTE: wholeNumber(1, 1e9).default(10_000),
  THREAT_LIST_MAX_AGE_DAYS: wholeNumber(1, 3650).default(30),
  REPORT_RETENTION_DAYS: wholeNumber(1, 3650).default(90),
});
export type Config = z.infer<typeof configSchema>;

/** An empty variable counts as unset. Errors name the variable and never its value. */
export function readConfig(): Config {
  const variables = Object.entries(process.env).filter(([, value]) => value?.trim());
  const { data, error } = configSchema.safeParse(Object.fromEntries(variables));
  if (data) return data;
  const problems = error.issues.map(({ path, message }) => `${String(path[0])} ${message}.`);
  throw new OperatorError([...new Set(problems)].join(' '));
}
