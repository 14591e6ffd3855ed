/**
 * Returns the Firebase settings of a release build, for `createServices`.
 *
 * @throws {Error} If variables are missing; the message names each one.
 */
export function getProductionConfig() {
  // Expo inlines a variable at build time only where its full name is written out.
  const variables = {
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
    EXPO_PUBLIC_FIREBASE_AUTH_DOMAIN: process.env.EXPO_PUBLIC_FIREBASE_AUTH_DOMAIN,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    EXPO_PUBLIC_FUNCTIONS_REGION: process.env.EXPO_PUBLIC_FUNCTIONS_REGION,
  };
  const missingNames = Object.keys(variables).filter((name) => !variables[name]);
  if (missingNames.length > 0) {
    throw new Error(`Missing environment variables: ${missingNames.join(', ')}. See .env.example.`);
  }

  return {
    firebaseConfig: {
      apiKey: variables.EXPO_PUBLIC_FIREBASE_API_KEY,
      appId: variables.EXPO_PUBLIC_FIREBASE_APP_ID,
      authDomain: variables.EXPO_PUBLIC_FIREBASE_AUTH_DOMAIN,
      projectId: variables.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    },
    region: variables.EXPO_PUBLIC_FUNCTIONS_REGION,
  };
}
