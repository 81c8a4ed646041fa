import { i18n } from '../../i18n';
import type { Schemas } from '../../services/apiTypes';

const FIELDS_WITH_ADVICE = [
  'exam',
  'part',
  'correct',
  'difficulty',
  'status',
  'group',
  'transcript',
  'contractType',
  'remotePolicy',
] as const;

/** Returns the cause of an import error, and its fix, in the user's language. */
export function describeRowError({
  code,
  field,
  limit,
  otherRow,
}: Schemas['ImportRowError']): string {
  const advisedField = FIELDS_WITH_ADVICE.find(name => name === field);
  return code === 'invalid' && advisedField
    ? i18n.t(`editor:invalidCells.${advisedField}`)
    : i18n.t(`editor:rowErrors.${code}`, { replace: { limit, otherRow } });
}
