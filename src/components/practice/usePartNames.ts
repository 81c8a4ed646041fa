import { useTranslation } from 'react-i18next';
import type { Attempt } from '../../services/practice/attemptCache';
import { isToeicPart, type Part } from '../../services/practice/exams';

type TitledAttempt = Pick<Attempt, 'exam' | 'mode' | 'part' | 'isMistakesSet'>;

export interface PartNames {
  /** "Conversations", "Ethics". */
  getPartName(part: string): string;
  /** "Part 3", "Ethics". */
  getPartLabel(part: string): string;
  /** "Part 3 · Conversations", "Ethics". */
  getPartHeading(part: string): string;
  getAttemptTitle(attempt: TitledAttempt): string;
}

export function usePartNames(): PartNames {
  const { t } = useTranslation('practice');

  function getPartName(part: string): string {
    return t(`parts.${part as Part}`);
  }

  function getPartLabel(part: string): string {
    return isToeicPart(part) ? t('partNumber', { part }) : getPartName(part);
  }

  function getPartHeading(part: string): string {
    return isToeicPart(part)
      ? `${getPartLabel(part)} · ${getPartName(part)}`
      : getPartName(part);
  }

  function getAttemptTitle({
    exam,
    mode,
    part,
    isMistakesSet,
  }: TitledAttempt): string {
    if (mode === 'timed') {
      return t('titles.exam', { exam });
    }
    if (isMistakesSet) {
      return t('titles.mistakes', { exam });
    }
    return part ? getPartHeading(part) : t('titles.set', { exam });
  }

  return { getPartName, getPartLabel, getPartHeading, getAttemptTitle };
}
