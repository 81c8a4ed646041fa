import { App } from '../../src/App';
import { storeCredentials } from '../../src/services/session';
import { createBrowserPlatform } from '../platform/browser';

const platform = createBrowserPlatform();

// End-to-end tests start signed in by passing a real session as `?session=`.
const url = new URL(window.location.href);
const sessionJson = url.searchParams.get('session');
if (sessionJson) {
  const { token, user } = JSON.parse(sessionJson);
  await storeCredentials(platform, token, user);
  url.searchParams.delete('session');
  window.history.replaceState(null, '', url);
}

export function PreviewApp() {
  return <App platform={platform} />;
}
