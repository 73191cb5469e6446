import { z } from "zod";

const httpUrl = z
  .url({ protocol: /^https?$/, message: "must be an address like https://rollaway.example.com" })
  .transform((url) => url.replace(/\/+$/, ""));

const settingsSchema = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, "must be an address like postgres://user:password@host/database"),
  // Three connections do nothing but listen.
  DATABASE_POOL_SIZE: z.coerce.number().int().min(5, "must be at least 5").default(20),
  HOST: z.string(),
  PORT: z.coerce.number("must be a port number").int().min(0).max(65_535),
  PUBLIC_URL: httpUrl,
  APP_URL: httpUrl.optional(),
  AUTH_SECRET: z
    .string()
    .refine(
      (secret) => secret.length >= 32 && new Set(secret).size >= 8,
      "is too weak: use at least 32 random characters, such as the output of `openssl rand -hex 32`",
    ),
  SMTP_URL: z.url({ protocol: /^smtps?$/, message: "must be an address like smtp://user:password@host:587" }),
  MAIL_FROM: z.string().includes("@", "must hold an e-mail address"),
  SUPPORT_EMAIL: z.email("must be an e-mail address").optional(),
  MEDIA_DIR: z.string(),
  S3_URL: z.url({ protocol: /^https?$/, message: "must be an address like https://key:secret@host/bucket" }).optional(),
  PUSH_ENABLED: z.stringbool("must be true or false").default(false),
  EXPO_ACCESS_TOKEN: z.string().optional(),
  TRUSTED_PROXIES: z.coerce.number().int().min(0).default(0),
  LOG_LEVEL: z.enum(["debug", "info", "warn", "error", "silent"]).default("info"),
});

export const SETTING_NAMES = Object.keys(settingsSchema.shape);

export type Settings = z.infer<typeof settingsSchema>;

export class SettingsError extends Error {}

export function readSettings(environment: Record<string, string | undefined>): Settings {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = settingsSchema.safeParse(given);
  if (result.success) return result.data;
  const lines = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return `${name} ${name in given ? message : "is not set"}.`;
  });
  throw new SettingsError(lines.join("\n"));
}
