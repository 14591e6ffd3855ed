import { readFileSync } from 'node:fs';
import { join } from 'node:path';

/** The release configuration under its own name and identifiers, so both fit on one phone. */
export default function createDevConfig({ projectRoot }) {
  const releaseJson = readFileSync(join(projectRoot, '../app.json'), 'utf8');
  const { expo } = JSON.parse(releaseJson.replaceAll('"./', '"../'));
  return {
    ...expo,
    name: 'Dosewave Dev',
    scheme: 'dosewave-dev',
    platforms: [...expo.platforms, 'web'],
    ios: { ...expo.ios, bundleIdentifier: `${expo.ios.bundleIdentifier}.dev` },
    android: { ...expo.android, package: `${expo.android.package}.dev` },
  };
}
