import { sharedEnvironmentSchema, textVariableSchema, urlVariableSchema } from '@vitrine/client';

/** The build settings of the phone app. */
export const environmentSchema = sharedEnvironmentSchema.extend({
  EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: textVariableSchema,
  EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID: textVariableSchema,
  EXPO_PUBLIC_WEBSITE_URL: urlVariableSchema,
});
