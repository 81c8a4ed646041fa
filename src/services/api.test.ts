import { AxiosError } from 'axios';
import { startTestServices } from '../../dev/testing/services';
import { api, buildPath } from './api';
import { describeError } from './describeError';
import { httpClient } from './httpClient';
import { resolveMediaUrl } from './media';

test('a path parameter cannot add a segment or a query', () => {
  expect(buildPath('/notes/{id}', { id: 'a/b?c' })).toBe('/notes/a%2Fb%3Fc');
});

test('each online write carries its own idempotency key', async () => {
  const context = await startTestServices();

  await api.patch('/me', { body: { city: 'Lyon' } });
  await api.patch('/me', { body: { city: 'Lyon' } });

  const [first, second] = context.api.getRequests('patch', '/me');
  expect(first.idempotencyKey).not.toBe(second.idempotencyKey);
});

test('a problem exposes its field errors', async () => {
  const errors = [{ field: 'city', code: 'maxLength', detail: 'too long' }];
  const context = await startTestServices();
  context.api.fail('patch', '/me', 422, 'validationFailed', { errors });

  await expect(api.patch('/me', { body: {} })).rejects.toMatchObject({
    status: 422,
    fieldErrors: errors,
  });
});

test('an HTML page from a proxy is reported as a server error', async () => {
  await startTestServices();
  httpClient.defaults.adapter = async config => {
    const response = { status: 502, data: '<html></html>', headers: {} };
    throw new AxiosError('Bad Gateway', undefined, config, undefined, response);
  };

  await expect(api.get('/me')).rejects.toMatchObject({
    status: 502,
    code: 'internalError',
  });
});

test.each([
  ['passkeyRejected', 'This passkey was not recognised.'],
  ['codeFromNewerServer', 'That did not work. Try again in a moment.'],
])('the code %s is described as "%s"', async (code, expectedMessage) => {
  const context = await startTestServices();
  context.api.fail('get', '/me', 422, code);

  expect(await api.get('/me').catch(describeError)).toBe(expectedMessage);
});

test('a media path is resolved against the API address', async () => {
  await startTestServices();

  expect(resolveMediaUrl('/media/1')).toBe('https://api.jalon.test/media/1');
});
