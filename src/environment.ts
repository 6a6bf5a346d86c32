import { z } from 'zod';

const textSchema = z.string('is missing').trim().min(1, 'is missing');
const urlSchema = textSchema.pipe(z.url({ protocol: /^https$/, error: 'must be an https URL' }));

const environmentSchema = z.object({
  EXPO_PUBLIC_FIREBASE_API_KEY: textSchema,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: textSchema,
  EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: textSchema,
  EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID: textSchema,
  EXPO_PUBLIC_MEDIA_FILES_URL: urlSchema,
  EXPO_PUBLIC_WEBSITE_URL: urlSchema,
});
export type Environment = z.infer<typeof environmentSchema>;

/** Throws an error that names every missing or invalid variable. */
export function parseEnvironment(
  variables: Record<keyof Environment, string | undefined>,
): Environment {
  const { data, error } = environmentSchema.safeParse(variables);
  if (data) return data;
  const problems = error.issues.map(({ path, message }) => `${path.join('.')} ${message}`);
  throw new Error(`Invalid configuration (see .env.example): ${problems.join('; ')}.`);
}
