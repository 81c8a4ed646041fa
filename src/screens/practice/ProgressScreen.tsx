import ChartLine from 'lucide-react-native/icons/chart-line';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ExamTabs } from '../../components/practice/ExamTabs';
import { PartsCard } from '../../components/practice/PartsCard';
import { RecentExams } from '../../components/practice/RecentExams';
import { RedoMistakesCard } from '../../components/practice/RedoMistakesCard';
import { TargetCard } from '../../components/practice/TargetCard';
import { TrendCard } from '../../components/practice/TrendCard';
import { QueryBoundary } from '../../components/QueryBoundary';
import {
  Card,
  EmptyState,
  Screen,
  ScreenHeader,
  SkeletonList,
  StatRow,
} from '../../components/ui';
import { useProgress, type Progress } from '../../hooks/queries/useProgress';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import type { ScreenProps } from '../../navigation/types';
import type { Exam } from '../../services/practice/exams';
import { spacing } from '../../theme';
import { useFormat } from '../../utils/format';

function Statistics({ progress }: { progress: Progress }): ReactElement {
  const { t } = useTranslation('practice');
  const { formatNumber } = useFormat();
  const { streakDays } = useCurrentUser();
  const counts = [
    ['questions', progress.questionsAnswered],
    ['exams', progress.examCount],
    ['streak', streakDays],
  ] as const;
  return (
    <>
      {progress.days.length > 0 && <TrendCard days={progress.days} />}
      <PartsCard progress={progress} />
      <Card>
        <StatRow
          stats={counts.map(([name, count]) => ({
            value: formatNumber(count),
            label: t(`progress.${name}`, { count }),
          }))}
        />
      </Card>
    </>
  );
}

export function ProgressScreen({
  navigation,
  route,
}: ScreenProps<'Progress'>): ReactElement {
  const { t } = useTranslation('practice');
  const { targetExam } = useCurrentUser();
  const [exam, setExam] = useState<Exam>(
    (route.params?.exam ?? targetExam) === 'CFA' ? 'CFA' : 'TOEIC',
  );
  const query = useProgress(exam);
  useRefetchOnFocus(query);
  return (
    <Screen
      gap={spacing.sm}
      header={
        <ScreenHeader onBack={navigation.goBack} title={t('progress.title')} />
      }
      onRefresh={query.refetch}
    >
      <ExamTabs value={exam} onChange={setExam} />
      <QueryBoundary
        query={query}
        skeleton={<SkeletonList variant="cards" count={3} />}
      >
        {progress => (
          <>
            {progress.questionsAnswered > 0 ? (
              <Statistics progress={progress} />
            ) : (
              <EmptyState
                icon={ChartLine}
                tint="tintPractice"
                title={t('progress.emptyTitle')}
                message={t('progress.emptyMessage')}
                actionLabel={t('progress.emptyAction')}
                onAction={() =>
                  navigation.popTo('Tabs', { screen: 'Practice' })
                }
              />
            )}
            <TargetCard progress={progress} />
            <RedoMistakesCard progress={progress} />
            {progress.examCount > 0 && <RecentExams exam={exam} />}
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
