import type { ConfigContext, ExpoConfig } from 'expo/config';
import { withAndroidManifest, withEntitlementsPlist } from 'expo/config-plugins';

/** The web app calls the server that it came from. A phone needs the whole address. */
const OWN_SERVER = '/api';

function askForAddress(): never {
  throw new Error(
    'Set API_URL to the address of your server, such as https://yard.example.com/api',
  );
}

/** Adds the server's address to app.json. No build is made without one. */
export default function withApiUrl({ config }: ConfigContext): ExpoConfig {
  const apiUrl = process.env.API_URL?.trim().replace(/\/$/, '') ?? '';
  const whole = /^https:\/\/[^/].*\/api$/.test(apiUrl) && URL.canParse(apiUrl);
  if (!whole && apiUrl !== OWN_SERVER) askForAddress();

  const app = { ...config, extra: { ...config.extra, apiUrl } } as ExpoConfig;
  const android = withAndroidManifest(app, (project) => (whole ? project : askForAddress()));
  return withEntitlementsPlist(android, (project) => {
    // expo-notifications asks for Apple's push service, which local alerts do not use.
    if (!config.ios?.entitlements?.['aps-environment'])
      delete project.modResults['aps-environment'];
    return whole ? project : askForAddress();
  });
}
