import { useNavigation } from '@react-navigation/native';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AttemptBoundary } from '../../components/practice/AttemptBoundary';
import { PracticeSetView } from '../../components/practice/PracticeSetView';
import { ResultView } from '../../components/practice/ResultView';
import { TimedExamView } from '../../components/practice/TimedExamView';
import { EmptyState, Screen, ScreenHeader } from '../../components/ui';
import { useIsTimeUp } from '../../hooks/practice/useExamDeadline';
import { useIsAttemptFinished } from '../../hooks/queries/useAttempt';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { ScreenProps } from '../../navigation/types';
import type { Attempt } from '../../services/practice/attemptCache';

function RunningExam({ attempt }: { attempt: Attempt }): ReactElement {
  const { t } = useTranslation('practice');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  if (!useIsTimeUp(attempt)) {
    return <TimedExamView attempt={attempt} />;
  }
  return (
    <Screen header={<ScreenHeader onClose={navigation.goBack} />}>
      <EmptyState
        icon={Timer}
        tint="tintPractice"
        title={t('exam.timeUp')}
        message={t(isOnline ? 'exam.scoring' : 'exam.scoringOffline')}
      />
    </Screen>
  );
}

function AttemptView({ attempt }: { attempt: Attempt }): ReactElement {
  if (useIsAttemptFinished(attempt)) {
    return <ResultView attempt={attempt} />;
  }
  return attempt.mode === 'timed' ? (
    <RunningExam attempt={attempt} />
  ) : (
    <PracticeSetView attempt={attempt} />
  );
}

/** Shows a set, a timed exam or their result, by the state of the attempt. */
export function AttemptScreen({ route }: ScreenProps<'Attempt'>): ReactElement {
  return (
    <AttemptBoundary attemptId={route.params.attemptId}>
      {attempt => <AttemptView key={attempt.id} attempt={attempt} />}
    </AttemptBoundary>
  );
}
