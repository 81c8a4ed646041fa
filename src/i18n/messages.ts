import type { ParseKeys } from 'i18next';
import type { resources } from '../locales';
import { i18n } from './instance';

type Namespace = keyof typeof resources.fr;

/** A key with its namespace, such as `common:validation.required`. */
export type MessageKey = Extract<
  ParseKeys<['common', ...Namespace[]]>,
  `${string}:${string}`
>;

const VALUES_SEPARATOR = '|';

/** Encodes a translation key and its numeric values as a zod error message. */
export function createMessage(
  key: MessageKey,
  values?: Record<string, number>,
): string {
  return values ? `${key}${VALUES_SEPARATOR}${JSON.stringify(values)}` : key;
}

/** Translates a key or a `createMessage` result. Any other `message` is returned unchanged. */
export function translateMessage(message: string): string {
  const [key, encodedValues = '{}'] = message.split(VALUES_SEPARATOR);
  if (!i18n.exists(key, { count: 1 })) {
    return message;
  }
  const values: Record<string, number> = JSON.parse(encodedValues);
  return i18n.t(key, { ...values, defaultValue: message });
}
