import { z } from 'zod';

const present = z.string('is not set').min(1);

const commonSchema = z.object({
  DATABASE_URL: present.regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  HOST: present.default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  KAKAO_APP_ID: present.regex(/^\d+$/, 'must be the numeric app ID, not a key'),
  KAKAO_ADMIN_KEY: present,
  TRUSTED_PROXIES: present.optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

const directorySchema = commonSchema.extend({ MEDIA_DIRECTORY: present.default('.data/media') });

const s3Schema = commonSchema.extend({
  S3_ENDPOINT: present.pipe(z.url({ protocol: /^https?$/ })),
  S3_BUCKET: present,
  S3_ACCESS_KEY: present,
  S3_SECRET_KEY: present,
  S3_REGION: present.default('us-east-1'),
});

export type Settings = z.infer<typeof directorySchema | typeof s3Schema>;
export type S3Settings = Omit<z.infer<typeof s3Schema>, keyof z.infer<typeof commonSchema>>;

/** Throws one error that names every wrong setting and quotes none. */
export function readSettings(environment: Record<string, string | undefined>): Settings {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  // Half an S3 setup must not quietly store backups on this machine's disk.
  const wantsS3 = Object.keys(s3Schema.shape).some((name) => /^S3_/.test(name) && name in given);
  const checked = (wantsS3 ? s3Schema : directorySchema).safeParse(given);
  if (checked.success) return checked.data;
  const lines = checked.error.issues.map(({ path, message }) => `  ${path.join('.')}: ${message}`);
  throw new Error(`Check these settings:\n${lines.join('\n')}`);
}
