import { z } from 'zod';
import type { Secrets } from './dependencies';
import type { SmtpSettings } from './mail/smtp-mailer';

const MIN_CODE_KEY_LENGTH = 32;
const AES_256_KEY_BYTES = 32;
/** Google Cloud blocks outbound connections to this port. */
const BLOCKED_SMTP_PORT = 25;

/** Returns undefined instead of throwing, because a SyntaxError quotes its input, which is a secret. */
function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

const requiredTextSchema = z.string().trim().min(1);
const aesKeySchema = z
  .base64()
  .refine(key => Buffer.from(key, 'base64').length === AES_256_KEY_BYTES);

const parametersSchema = z.object({
  CODE_KEY: z.string().trim().min(MIN_CODE_KEY_LENGTH),
  MEDICAL_NOTES_KEYS: z
    .string()
    .transform(parseJson)
    .pipe(
      z
        .record(z.string().regex(/^[1-9]\d*$/), aesKeySchema)
        .refine(keys => Object.keys(keys).length > 0),
    ),
  SMTP_HOST: z.hostname(),
  SMTP_PORT: z
    .string()
    .transform(Number)
    .pipe(z.int().min(1).max(65_535))
    .refine(port => port !== BLOCKED_SMTP_PORT),
  SMTP_USER: requiredTextSchema,
  SMTP_PASSWORD: requiredTextSchema,
  MAIL_FROM: requiredTextSchema.regex(/\S@\S/),
});

export type DeploymentParameters = z.input<typeof parametersSchema>;

const REQUIREMENTS: DeploymentParameters = {
  CODE_KEY: `must have at least ${MIN_CODE_KEY_LENGTH} characters`,
  MEDICAL_NOTES_KEYS: `must be a JSON object that maps versions from 1 to base64 keys of ${AES_256_KEY_BYTES} bytes`,
  SMTP_HOST: 'must be a host name',
  SMTP_PORT: `must be a port other than ${BLOCKED_SMTP_PORT}, such as 587 or 465`,
  SMTP_USER: 'must not be empty',
  SMTP_PASSWORD: 'must not be empty',
  MAIL_FROM: 'must contain an email address',
};

/** Validates the deployment's parameters. The error names each invalid parameter and never its value. */
export function parseConfiguration(parameters: DeploymentParameters): {
  secrets: Secrets;
  smtp: SmtpSettings;
} {
  const { data, error } = parametersSchema.safeParse(parameters);
  if (error) {
    const problems = Object.entries(REQUIREMENTS)
      .filter(([name]) => error.issues.some(({ path }) => path[0] === name))
      .map(([name, requirement]) => `${name} ${requirement}`);
    throw new Error(`invalid configuration: ${problems.join('; ')}`);
  }
  return {
    secrets: { codeKey: data.CODE_KEY, medicalNotesKeys: data.MEDICAL_NOTES_KEYS },
    smtp: {
      host: data.SMTP_HOST,
      port: data.SMTP_PORT,
      from: data.MAIL_FROM,
      requireTLS: true,
      auth: { user: data.SMTP_USER, pass: data.SMTP_PASSWORD },
    },
  };
}
