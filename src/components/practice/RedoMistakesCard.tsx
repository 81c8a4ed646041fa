import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStartAttempt } from '../../hooks/practice/useStartAttempt';
import type { Progress } from '../../hooks/queries/useProgress';
import { DEFAULT_SET_SIZE } from '../../services/practice/exams';
import { ListGroup, ListRow } from '../ui';

export function RedoMistakesCard({
  progress: { exam, mistakeCount },
}: {
  progress: Progress;
}): ReactElement | null {
  const { t } = useTranslation('practice');
  const { startAttempt, isStarting } = useStartAttempt();
  if (mistakeCount === 0) {
    return null;
  }
  return (
    <ListGroup>
      <ListRow
        icon={RotateCcw}
        tint="tintPractice"
        title={t('shortcuts.mistakes')}
        subtitle={t('shortcuts.mistakeCount', { count: mistakeCount })}
        disabled={isStarting}
        onPress={() =>
          startAttempt({
            exam,
            mode: 'practice',
            isMistakesSet: true,
            questionCount: DEFAULT_SET_SIZE,
          })
        }
      />
    </ListGroup>
  );
}
