import Config from 'react-native-config';

/** Reads `API_URL`, which the native build takes from its `.env.*` file. */
export function readApiUrl(): string {
  if (!Config.API_URL) {
    throw new Error('API_URL is not set in the .env file of this build');
  }
  return Config.API_URL.replace(/\/+$/, '');
}
