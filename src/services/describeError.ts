import { i18n } from '../i18n';
import { resources } from '../locales';
import { ApiError } from './apiError';

type Namespace = keyof typeof resources.fr;

const namespaces = Object.keys(resources.fr);

/**
 * Returns the user's message for `error`: the first `errors.<code>` entry of
 * `namespace`, then `common`, then any other namespace. The entry can use the
 * problem's `parameters` and `waitMinutes`, which comes from `Retry-After`.
 */
export function describeError(
  error: unknown,
  namespace: Namespace = 'common',
): string {
  if (!(error instanceof ApiError)) {
    return i18n.t('errors.unknown');
  }
  const { parameters } = error.problem;
  const keys = [namespace, 'common', ...namespaces].map(
    name => `${name}:errors.${error.code}`,
  );
  return i18n.t(keys, {
    defaultValue: i18n.t('errors.unknown'),
    count: Number(parameters?.count ?? 1),
    replace: {
      ...parameters,
      waitMinutes: Math.ceil((error.retryAfterSeconds ?? 60) / 60),
    },
  });
}
