import { z } from 'zod';

function createIntegerSchema(max, defaultValue) {
  const message = `must be an integer from 0 to ${max}`;
  return z.coerce
    .number(message)
    .int(message)
    .min(0, message)
    .max(max, message)
    .default(defaultValue);
}

const requiredSchema = z.string('is not set');

const environmentSchema = z.object({
  DATABASE_URL: requiredSchema.regex(
    /^postgres(ql)?:\/\//,
    'must start with postgresql://',
  ),
  SMTP_URL: requiredSchema.regex(
    /^smtps?:\/\/./,
    'must start with smtp:// or smtps://',
  ),
  MAIL_FROM: requiredSchema.includes('@', 'must contain an e-mail address'),
  CODE_SECRET: requiredSchema.min(16, 'must have at least 16 characters'),
  HOST: z.string().optional(),
  PORT: createIntegerSchema(65_535, 8080),
  TRUSTED_PROXY_COUNT: createIntegerSchema(10, 0),
});

/** @throws An error that names every missing or invalid variable, and none of their values. */
export function readSettings(environment) {
  const { data, error } = environmentSchema.safeParse(
    Object.fromEntries(
      Object.entries(environment).filter(([, value]) => value !== ''),
    ),
  );
  if (error) {
    throw new Error(
      error.issues.map(({ path, message }) => `${path} ${message}`).join('; '),
    );
  }
  return {
    databaseUrl: data.DATABASE_URL,
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM,
    codeSecret: data.CODE_SECRET,
    host: data.HOST,
    port: data.PORT,
    trustedProxyCount: data.TRUSTED_PROXY_COUNT,
  };
}
