import { App } from '../../src/App';
import { createBrowserPlatform } from '../platform/browser';

const platform = createBrowserPlatform();

export function PreviewApp() {
  return <App platform={platform} />;
}
