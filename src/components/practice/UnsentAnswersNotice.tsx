import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useWriteQueueState } from '../../hooks/usePendingWrites';
import { timedAnswerQueue } from '../../services/writeQueue';
import { Notice } from '../ui';

/** An answer normally leaves the queue sooner, and a warning would flash. */
const WARNING_DELAY_MS = 1500;

export function UnsentAnswersNotice(): ReactElement | null {
  const { t } = useTranslation('practice');
  const count = useWriteQueueState(timedAnswerQueue).pending.length;
  const isDelayed = useDebouncedValue(count > 0, WARNING_DELAY_MS);
  return count > 0 && isDelayed ? (
    <Notice tone="danger" message={t('exam.unsent', { count })} />
  ) : null;
}
