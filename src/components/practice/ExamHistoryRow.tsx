import { useNavigation } from '@react-navigation/native';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { AppNavigation } from '../../navigation/types';
import type { Schemas } from '../../services/apiTypes';
import { useFormat } from '../../utils/format';
import { ListRow } from '../ui';

export function ExamHistoryRow({
  exam,
}: {
  exam: Schemas['AttemptSummary'];
}): ReactElement {
  const { t } = useTranslation('practice');
  const navigation = useNavigation<AppNavigation>();
  const { formatDate, formatPercent } = useFormat();
  const { id, scaledScore, scoreCorrect = 0, total, startedAt } = exam;
  return (
    <ListRow
      icon={Timer}
      tint="tintPractice"
      title={
        scaledScore
          ? t('history.estimate', { score: scaledScore })
          : formatPercent(scoreCorrect / total)
      }
      subtitle={`${formatDate(startedAt, 'dateTime')} · ${t('countOfTotal', { value: scoreCorrect, total })}`}
      onPress={() => navigation.navigate('Attempt', { attemptId: id })}
    />
  );
}
