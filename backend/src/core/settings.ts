import { resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import { Inject } from '@nestjs/common';
import { problemsOf } from '@sternlight/domain';
import * as z from 'zod';
import { OperatorError } from './operator-error.ts';

export type Environment = Record<string, string | undefined>;

const LOG_LEVELS = ['silent', 'error', 'warn', 'info', 'debug'] as const;
const PORT_RULE = 'must be a whole number from 0 to 65535';
const KEEP_RULE = 'must be the number of nightly backups to keep, or 0 to make none';
const SENDER = /^([^<>\r\n]*<[^<>\s@]+@[^<>\s@]+>|[^<>\s@]+@[^<>\s@]+)$/;

const folder = (fallback: string) =>
  z
    .string()
    .default(fallback)
    .transform((path) => resolve(path));

const proxyAddresses = z.array(
  z.union([
    z.ipv4(),
    z.ipv6(),
    z.cidrv4(),
    z.cidrv6(),
    z.enum(['loopback', 'linklocal', 'uniquelocal']),
  ]),
);

const schema = z.object({
  DATA_DIR: folder('data'),
  WEB_DIR: folder(fileURLToPath(new URL('../../../mobile/dist', import.meta.url))),
  DATABASE_URL: z
    .url({
      protocol: /^postgres(ql)?$/,
      error: 'must look like postgres://user:password@host:5432/database',
    })
    .optional(),
  PORT: z.coerce
    .number(PORT_RULE)
    .int(PORT_RULE)
    .min(0, PORT_RULE)
    .max(65_535, PORT_RULE)
    .default(3000),
  HOST: z
    .string()
    .refine(
      (host) => z.union([z.hostname(), z.ipv6()]).safeParse(host).success,
      'must be a host name or an IP address, such as 0.0.0.0',
    )
    .default('127.0.0.1'),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: 'must look like https://fleet.example.com' })
    .transform((url) => new URL(url))
    .refine(({ href, origin }) => href === `${origin}/`, 'must have nothing after the port')
    .transform(({ origin }) => origin)
    .optional(),
  SMTP_URL: z
    .url({ protocol: /^smtps?$/, error: 'must look like smtps://user:password@host:465' })
    .optional(),
  MAIL_FROM: z.string().regex(SENDER, 'must look like Fleet <fleet@example.com>').optional(),
  TRUST_PROXY: z
    .string()
    .transform((value) => (/^\d+$/.test(value) ? Number(value) : value.split(/\s*,\s*/)))
    .refine(
      (value) => typeof value === 'number' || proxyAddresses.safeParse(value).success,
      'must be the number of proxies in front of the server, or their addresses',
    )
    .default(0),
  BACKUP_DIR: z
    .string()
    .transform((path) => resolve(path))
    .optional(),
  BACKUP_KEEP: z.coerce.number(KEEP_RULE).int(KEEP_RULE).min(0, KEEP_RULE).default(14),
  LOG_LEVEL: z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`).default('info'),
});

export type Settings = z.output<typeof schema>;

export const SETTINGS = Symbol('settings');
export const InjectSettings = () => Inject(SETTINGS);

/** Checks every setting at once. An empty one counts as not set, and no value is ever echoed. */
export function readSettings(env: Environment): Settings {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value?.trim()));
  const { data, error } = schema.safeParse(given);
  if (data) return data;
  const lines = problemsOf(error).map(({ field, message }) => `${field} ${message}.`);
  throw new OperatorError(lines.join('\n'));
}
