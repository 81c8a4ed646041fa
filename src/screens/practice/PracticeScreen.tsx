import ChartLine from 'lucide-react-native/icons/chart-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AttemptShortcut } from '../../components/practice/AttemptShortcut';
import { ExamTabs } from '../../components/practice/ExamTabs';
import { ModePicker } from '../../components/practice/ModePicker';
import { PartPicker } from '../../components/practice/PartPicker';
import { RedoMistakesCard } from '../../components/practice/RedoMistakesCard';
import { StartButton } from '../../components/practice/StartButton';
import { IconButton, Screen, ScreenHeader } from '../../components/ui';
import { usePracticeChoice } from '../../hooks/practice/usePracticeChoice';
import { usePracticeOverview } from '../../hooks/queries/usePracticeOverview';
import { useProgress } from '../../hooks/queries/useProgress';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import type { TabScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';

export function PracticeScreen({
  navigation,
}: TabScreenProps<'Practice'>): ReactElement {
  const { t } = useTranslation('practice');
  const isOnline = useIsOnline();
  const choice = usePracticeChoice();
  const { request } = choice;
  const overviewQuery = usePracticeOverview();
  const progressQuery = useProgress(request.exam);
  useRefetchOnFocus(overviewQuery);
  useRefetchOnFocus(progressQuery);
  const { runningExam, openSet, prefetchedSet } = overviewQuery.data ?? {};
  const progress = progressQuery.data;
  const readySet = (
    <AttemptShortcut isPrefetched attemptId={prefetchedSet?.id} />
  );

  return (
    <Screen
      gap={spacing.sm}
      header={
        <ScreenHeader
          largeTitle={t('picker.title')}
          right={
            <IconButton
              icon={ChartLine}
              label={t('progress.title')}
              onPress={() =>
                navigation.navigate('Progress', { exam: request.exam })
              }
            />
          }
        />
      }
    >
      <AttemptShortcut attemptId={runningExam?.id} />
      <AttemptShortcut attemptId={openSet?.id} />
      {!isOnline && readySet}
      <ExamTabs value={request.exam} onChange={choice.setExam} />
      <PartPicker
        exam={request.exam}
        part={choice.part}
        isSelectable={request.mode === 'practice'}
        accuracies={progress?.parts}
        onChange={choice.setPart}
      />
      <ModePicker
        request={request}
        onChangeMode={choice.setMode}
        onChangeQuestionCount={choice.setQuestionCount}
      />
      <StartButton request={request} />
      {progress && <RedoMistakesCard progress={progress} />}
      {isOnline && readySet}
    </Screen>
  );
}
