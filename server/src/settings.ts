import { readEnvironment, type Environment } from '@pumpside/domain/environment';
import { z } from 'zod';

const count = z.coerce.number().int().min(1);
const list = z.string().transform(text => text.split(',').map(item => item.trim()));

const settingsSchema = z
  .object({
    DATABASE_URL: z.string('is missing').regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
    DATABASE_POOL_SIZE: count.default(10),
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number().int().min(0).max(65_535).default(8080),
    LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
    /** Origins of web tills that this server does not serve itself. */
    CORS_ORIGINS: list.default([]),
    /** Addresses or ranges of the proxies whose X-Forwarded-For is believed. */
    TRUSTED_PROXIES: list
      .pipe(z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'must list IP addresses or ranges')))
      .default([]),
    REQUESTS_PER_MINUTE: count.default(30_000),
    /** The exported web till. */
    WEB_DIR: z.string().optional(),
    SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must start with smtp:// or smtps://' }).optional(),
    MAIL_FROM: z.string().optional(),
  })
  .refine(settings => !settings.SMTP_URL || settings.MAIL_FROM, { path: ['MAIL_FROM'], error: 'is missing, and SMTP_URL needs it' });
export type Settings = z.infer<typeof settingsSchema>;

export const readSettings = (env: Environment): Settings => readEnvironment(settingsSchema, env);
