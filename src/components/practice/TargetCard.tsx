import Goal from 'lucide-react-native/icons/goal';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Progress } from '../../hooks/queries/useProgress';
import { spacing } from '../../theme';
import { useFormat } from '../../utils/format';
import { ListGroup, ListRow, ProgressBar } from '../ui';
import { TargetSheet } from './TargetSheet';

/** The distance from the last timed exam to the user's target: an estimate for TOEIC, a percentage for CFA. */
export function TargetCard({ progress }: { progress: Progress }): ReactElement {
  const { t } = useTranslation('practice');
  const { formatPercent } = useFormat();
  const [isEditing, setIsEditing] = useState(false);
  const { exam, targetScore, lastExam } = progress;
  const lastScore =
    lastExam &&
    (lastExam.scaledScore ??
      Math.round((100 * (lastExam.scoreCorrect ?? 0)) / lastExam.total));

  function formatScore(score: number): string {
    return exam === 'CFA' ? formatPercent(score / 100) : String(score);
  }

  function describeDistance(): string {
    if (!targetScore) {
      return t('target.unsetHint');
    }
    if (lastScore === undefined) {
      return t('target.noExam');
    }
    const score = formatScore(lastScore);
    return lastScore >= targetScore
      ? t('target.reached', { score })
      : t('target.distance', { score, count: targetScore - lastScore });
  }

  return (
    <>
      <ListGroup dividers={false}>
        <ListRow
          icon={Goal}
          tint="accentSubtle"
          title={
            targetScore
              ? t('target.value', { score: formatScore(targetScore) })
              : t('target.set')
          }
          subtitle={describeDistance()}
          onPress={() => setIsEditing(true)}
        />
        {targetScore && lastScore !== undefined ? (
          <ProgressBar
            value={Math.min(lastScore / targetScore, 1)}
            label={t('target.title')}
            style={styles.bar}
          />
        ) : null}
      </ListGroup>
      <TargetSheet
        key={exam}
        progress={progress}
        visible={isEditing}
        onClose={() => setIsEditing(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({ bar: { marginBottom: spacing.sm } });
