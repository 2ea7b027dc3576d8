import path from 'node:path';
import { cleanAddress, platformSchema, type AppPlatform } from '@estate/contract';
import envPaths from 'env-paths';
import { z } from 'zod';
import { OperatorError } from './errors';

export type Mode = 'demo' | 'real';

export interface ProviderSettings {
  issuer: string;
  clientIds: Partial<Record<AppPlatform, string>>;
  /** Some providers demand a secret even of a browser app. It stays on the server. */
  webClientSecret?: string;
}

export interface MailSettings {
  url: string;
  from: string;
  perMinute: number;
  perDay: number;
}

export interface Settings {
  mode: Mode;
  port: number;
  host: string;
  dataDir: string;
  /** Photos and backups leave this much of a disk free, so that text can still be saved. */
  diskReserveBytes: number;
  backupDir: string;
  /** With 0, the server makes no nightly backup. */
  backupsKept: number;
  databaseUrl?: string;
  publicUrl?: string;
  webDir?: string;
  provider?: ProviderSettings;
  mail?: MailSettings;
  emailSignIn: boolean;
  /** Only these may say, in X-Forwarded-For, who the client is. */
  trustedProxies?: string[];
  rateLimits: boolean;
  logLevel: string;
}

export const isLoopback = (hostname: string): boolean =>
  ['localhost', '127.0.0.1', '[::1]'].includes(hostname);

function isSafeIssuer(issuer: string): boolean {
  const url = URL.parse(issuer);
  return url?.protocol === 'https:' || (url?.protocol === 'http:' && isLoopback(url.hostname));
}

/** `abc` serves every platform; `web=abc,ios=def,android=ghi` names one for each. */
function readClientIds(setting: string): Record<string, string | undefined> {
  if (!setting.includes('=')) return { web: setting, ios: setting, android: setting };
  return Object.fromEntries(setting.split(',').map((pair) => pair.split('=').map((part) => part.trim())));
}

const hasSoundEscapes = (url: string): boolean => !/%(?![0-9a-f]{2})/i.test(url);

const SMTP_RULE =
  'must be an address such as smtps://user:password@mail.example, with any / ? # or % in the password percent-encoded';
const PACE_RULE = 'must be a whole number from 1 up';
const PORT_RULE = 'must be a whole number from 0 to 65535';
const CLIENT_ID_RULE = 'must be one id, or a list such as web=abc,ios=def,android=ghi';
const PROXY_RULE = 'must list the addresses of your proxies, such as loopback or 10.0.0.5,10.1.0.0/16';

// A range of /0 would let every client name its own address.
const proxyAddress = z
  .union([z.literal('loopback'), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], PROXY_RULE)
  .refine((address) => !address.endsWith('/0'), PROXY_RULE);

const COUNT_RULE = 'must be a whole number, 0 or more';
const count = z.coerce.number(COUNT_RULE).int(COUNT_RULE).min(0, COUNT_RULE);

const onOrOff = z
  .string()
  .toLowerCase()
  .pipe(z.enum(['on', 'off'], 'must be on or off'));

const environment = z.object({
  PORT: z.coerce.number(PORT_RULE).int(PORT_RULE).min(0, PORT_RULE).max(65535, PORT_RULE).default(4000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().optional(),
  DISK_RESERVE_MB: count.default(500),
  BACKUP_DIR: z.string().optional(),
  BACKUPS_KEPT: count.optional(),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: 'must be an address such as https://estate.example', abort: true })
    .refine((url) => new URL(url).pathname === '/', 'must have no path')
    .transform((url) => new URL(url).origin)
    .optional(),
  WEB_DIR: z.string().optional(),
  OIDC_ISSUER: z
    .string()
    .refine(isSafeIssuer, 'must be an https:// address, or http:// on loopback')
    .optional(),
  OIDC_CLIENT_ID: z
    .string()
    .transform(readClientIds)
    .pipe(z.partialRecord(platformSchema, z.string(CLIENT_ID_RULE).min(1, CLIENT_ID_RULE), CLIENT_ID_RULE))
    .optional(),
  OIDC_WEB_CLIENT_SECRET: z.string().optional(),
  SMTP_URL: z
    .url({ protocol: /^smtps?$/, hostname: /./, error: SMTP_RULE, abort: true })
    .refine(hasSoundEscapes, SMTP_RULE)
    .optional(),
  MAIL_FROM: z
    .string()
    .overwrite((from) => from.replace(/[^<>]*@[^<>]*/, cleanAddress))
    .regex(
      /^([^<>@\r\n]*<[^<>@\s]+@[^<>@\s]+>|[^<>@\s]+@[^<>@\s]+)$/,
      'must be an address, such as Linden Court <app@estate.example>',
    )
    .optional(),
  EMAIL_SIGN_IN: onOrOff.optional(),
  MAIL_PER_MINUTE: z.coerce.number(PACE_RULE).int(PACE_RULE).min(1, PACE_RULE).default(30),
  MAIL_PER_DAY: z.coerce.number(PACE_RULE).int(PACE_RULE).min(1, PACE_RULE).default(450),
  TRUST_PROXY: z
    .string()
    .transform((list) => list.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(proxyAddress))
    .optional(),
  RATE_LIMITS: onOrOff.default('on'),
  LOG_LEVEL: z
    .string()
    .toLowerCase()
    .pipe(z.enum(['silent', 'error', 'warn', 'info', 'debug'], 'must be silent, error, warn, info or debug'))
    .optional(),
});

export function readSettings(mode: Mode, env: NodeJS.ProcessEnv): Settings {
  const given = Object.entries(env).flatMap(([name, value]) => (value?.trim() ? [[name, value.trim()]] : []));
  const { data, error } = environment.safeParse(Object.fromEntries(given));
  if (error) throw new OperatorError(`${String(error.issues[0]?.path[0])} ${error.issues[0]?.message}.`);

  const { OIDC_ISSUER: issuer, OIDC_CLIENT_ID: clientIds } = data;
  const dataDir = path.resolve(
    data.DATA_DIR ?? path.join(envPaths('housing-estate-community', { suffix: '' }).data, mode),
  );
  const { SMTP_URL: url, MAIL_FROM: from } = data;
  if (!url !== !from) throw new OperatorError('Set both SMTP_URL and MAIL_FROM, or neither.');
  if (data.EMAIL_SIGN_IN === 'on' && !url)
    throw new OperatorError('EMAIL_SIGN_IN=on needs SMTP_URL and MAIL_FROM.');
  return {
    mode,
    mail: url && from ? { url, from, perMinute: data.MAIL_PER_MINUTE, perDay: data.MAIL_PER_DAY } : undefined,
    // Adding mail must not open a way round a provider, even one that is only half set.
    emailSignIn: data.EMAIL_SIGN_IN ? data.EMAIL_SIGN_IN === 'on' : Boolean(url && !issuer && !clientIds),
    port: data.PORT,
    host: data.HOST,
    dataDir,
    diskReserveBytes: data.DISK_RESERVE_MB * 2 ** 20,
    backupDir: path.resolve(data.BACKUP_DIR ?? path.join(dataDir, 'backups')),
    backupsKept: data.BACKUPS_KEPT ?? (mode === 'demo' ? 0 : 3),
    databaseUrl: data.DATABASE_URL,
    publicUrl: data.PUBLIC_URL,
    webDir: data.WEB_DIR && path.resolve(data.WEB_DIR),
    provider:
      issuer && clientIds ? { issuer, clientIds, webClientSecret: data.OIDC_WEB_CLIENT_SECRET } : undefined,
    trustedProxies: data.TRUST_PROXY,
    rateLimits: data.RATE_LIMITS === 'on',
    logLevel: data.LOG_LEVEL ?? (mode === 'demo' ? 'warn' : 'info'),
  };
}

/** The base of join links and redirects. */
export function publicUrlOf({ publicUrl, host, port }: Settings): string {
  const name = ['127.0.0.1', '0.0.0.0', '::'].includes(host) ? 'localhost' : host;
  return publicUrl ?? `http://${name.includes(':') ? `[${name}]` : name}:${port}`;
}
