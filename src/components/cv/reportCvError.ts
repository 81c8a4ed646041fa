import { describeError } from '../../services/describeError';
import { showToast } from '../ui';

export function reportCvError(error: unknown): void {
  showToast(describeError(error, 'cv'), { tone: 'danger' });
}
