import { i18n } from '../../i18n';
import type { Schemas } from '../../services/apiTypes';

/** French elides "de" before these letters. */
const ELIDING_INITIAL = /^[aàâeéèêiîoôu]/i;

/** Returns "Thread by Tom V.", or the type alone without `name`. */
export function formatByline(
  targetType: Schemas['ModerationTargetType'],
  name: string | undefined,
): string {
  const type = i18n.t(`type.${targetType}`, { ns: 'moderation' });
  if (!name) {
    return type;
  }
  return i18n.t(
    ELIDING_INITIAL.test(name) ? 'queue.bylineElided' : 'queue.byline',
    { ns: 'moderation', type, name },
  );
}
