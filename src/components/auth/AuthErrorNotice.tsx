import { describeError } from '../../services/describeError';
import { Notice } from '../ui';

export function AuthErrorNotice({ error }: { error: Error | null }) {
  return (
    error && <Notice tone="danger" message={describeError(error, 'auth')} />
  );
}
