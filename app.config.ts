import type { ConfigContext } from 'expo/config';

/** Adds the server's address to app.json. No build is made without one. */
export default function withApiUrl({ config }: ConfigContext): ConfigContext['config'] {
  const apiUrl = process.env.API_URL?.trim().replace(/\/$/, '');
  if (!apiUrl || !/^(https:\/\/.+)?\/api$/.test(apiUrl)) {
    throw new Error(
      'Set API_URL to the address of your server, such as https://yard.example.com/api',
    );
  }
  return { ...config, extra: { ...config.extra, apiUrl } };
}
