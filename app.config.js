/** Adds to app.json the domain whose email sign-in links open the app. */
export default function addLinkDomain({ config }) {
  const host = process.env.EXPO_PUBLIC_FIREBASE_AUTH_DOMAIN;
  if (!host) {
    throw new Error(
      'Missing environment variable: EXPO_PUBLIC_FIREBASE_AUTH_DOMAIN. See .env.example.',
    );
  }
  const linkFilter = {
    action: 'VIEW',
    autoVerify: true,
    category: ['BROWSABLE', 'DEFAULT'],
    data: [{ scheme: 'https', host, pathPrefix: '/__/auth/links' }],
  };
  return {
    ...config,
    ios: { ...config.ios, associatedDomains: [`applinks:${host}`] },
    android: { ...config.android, intentFilters: [linkFilter] },
  };
}
