import { describeError } from '../../services/describeError';
import { showToast } from '../ui';

export function showErrorToast(error: unknown): void {
  showToast(describeError(error), { tone: 'danger' });
}
