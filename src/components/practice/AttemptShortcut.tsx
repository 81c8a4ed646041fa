import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Play from 'lucide-react-native/icons/play';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useAttempt,
  useAttemptAnswers,
  useIsAttemptFinished,
} from '../../hooks/queries/useAttempt';
import type { AppNavigation } from '../../navigation/types';
import { countAnswered } from '../../services/practice/answers';
import type { Attempt } from '../../services/practice/attemptCache';
import { hasAudio } from '../../services/practice/downloads';
import { ListGroup, ListRow } from '../ui';
import { SetAudioRow } from './SetAudioRow';
import { usePartNames } from './usePartNames';

interface AttemptShortcutProps {
  attemptId: string | undefined;
  isPrefetched?: boolean;
}

const ICONS = { exam: Timer, openSet: Play, readySet: CloudOff };

function ShortcutCard({
  attempt,
  isPrefetched,
}: {
  attempt: Attempt;
  isPrefetched: boolean;
}): ReactElement | null {
  const { t } = useTranslation('practice');
  const navigation = useNavigation<AppNavigation>();
  const { getAttemptTitle } = usePartNames();
  const answeredCount = countAnswered(useAttemptAnswers(attempt));
  if (useIsAttemptFinished(attempt)) {
    return null;
  }
  const setKind = isPrefetched && answeredCount === 0 ? 'readySet' : 'openSet';
  const kind = attempt.mode === 'timed' ? 'exam' : setKind;
  const size =
    kind === 'readySet'
      ? t('questionCount', { count: attempt.total })
      : t('countOfTotal', { value: answeredCount, total: attempt.total });
  return (
    <ListGroup>
      <ListRow
        icon={ICONS[kind]}
        tint="accentSubtle"
        title={t(`shortcuts.${kind}`)}
        subtitle={`${getAttemptTitle(attempt)}\n${size}`}
        onPress={() =>
          navigation.navigate('Attempt', { attemptId: attempt.id })
        }
      />
      {kind !== 'exam' && hasAudio(attempt) && (
        <SetAudioRow attempt={attempt} />
      )}
    </ListGroup>
  );
}

/** Opens an unfinished attempt, once its questions are on the device. */
export function AttemptShortcut({
  attemptId,
  isPrefetched = false,
}: AttemptShortcutProps): ReactElement | null {
  const { data: attempt } = useAttempt(attemptId);
  return attempt ? (
    <ShortcutCard attempt={attempt} isPrefetched={isPrefetched} />
  ) : null;
}
