import type { Schemas } from '../../src/services/apiTypes';
import { httpClient } from '../../src/services/httpClient';
import { queryClient } from '../../src/services/queryClient';
import { storeCredentials } from '../../src/services/session';
import { startServices, stopServices } from '../../src/services/startServices';
import { createUser, TestApi } from '../api';
import { createTestPlatform, type TestPlatform } from '../platform';

export interface TestContext {
  api: TestApi;
  platform: TestPlatform;
}

export interface TestOptions extends Partial<TestContext> {
  /** Overrides fields of the signed-in user. `null` signs nobody in. */
  user?: Partial<Schemas['User']> | null;
}

afterEach(stopServices);

/** Routes the API client to the in-memory API and stores a session on the device. */
export async function prepareDevice({
  api = new TestApi(),
  platform = createTestPlatform(),
  user,
}: TestOptions = {}): Promise<TestContext> {
  httpClient.defaults.adapter = api.createAdapter(platform);
  const defaults = queryClient.getDefaultOptions();
  queryClient.setDefaultOptions({
    ...defaults,
    queries: { ...defaults.queries, retry: false },
  });
  if (user) {
    api.user = createUser(user);
  }
  if (user !== null) {
    await storeCredentials(platform, `token-${api.user.id}`, api.user);
  }
  return { api, platform };
}

/** Starts the services without a screen. Call it again with its result to restart the app. */
export async function startTestServices(
  options?: TestOptions,
): Promise<TestContext> {
  const context = await prepareDevice(options);
  await startServices(context.platform);
  return context;
}
