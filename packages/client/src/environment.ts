import type { MediaStore } from '@vitrine/domain';
import type { Auth } from 'firebase/auth';
import { z } from 'zod';
import { createHttpMediaStore } from './media/httpMediaStore';

export const textVariableSchema = z.string('is missing').trim().min(1, 'is missing');
export const urlVariableSchema = textVariableSchema.pipe(
  z.url({ protocol: /^https$/, error: 'must be an https URL' }),
);

/** The build settings that the app and the website both need. */
export const sharedEnvironmentSchema = z.object({
  EXPO_PUBLIC_FIREBASE_API_KEY: textVariableSchema,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: textVariableSchema,
  EXPO_PUBLIC_MEDIA_FILES_URL: urlVariableSchema,
});

/** Throws an error that names every missing or invalid variable. */
export function parseVariables<Environment>(
  schema: z.ZodType<Environment>,
  variables: Record<string, unknown>,
): Environment {
  const result = schema.safeParse(variables);
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => `${path.join('.')} ${message}`);
  throw new Error(`Invalid configuration (see .env.example): ${problems.join('; ')}.`);
}

/** Creates the `MediaStore` of the deployed media function and photo bucket. */
export function createDeployedMediaStore(
  environment: z.infer<typeof sharedEnvironmentSchema>,
  auth: Auth,
): MediaStore {
  const projectId = environment.EXPO_PUBLIC_FIREBASE_PROJECT_ID;
  return createHttpMediaStore({
    functionUrl: `https://us-central1-${projectId}.cloudfunctions.net/media`,
    filesUrl: environment.EXPO_PUBLIC_MEDIA_FILES_URL,
    getIdToken: async () => auth.currentUser?.getIdToken(),
  });
}
