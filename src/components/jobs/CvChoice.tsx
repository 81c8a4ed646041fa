import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isCvExportable, type LocalCv } from '../../services/cv/cvContent';
import { getServerNow } from '../../services/serverClock';
import { spacing } from '../../theme';
import { countParisDays, useFormat } from '../../utils/format';
import { CvThumbnail } from '../cv/CvThumbnail';
import { ChoiceCard, Stack } from '../ui';

interface CvChoiceProps {
  cvs: LocalCv[];
  selectedId: string;
  onSelect(cvId: string): void;
}

export function CvChoice({
  cvs,
  selectedId,
  onSelect,
}: CvChoiceProps): ReactElement {
  const { t } = useTranslation(['jobs', 'cv']);
  const { formatDate } = useFormat();

  function describeCv(cv: LocalCv): string {
    if (!isCvExportable(cv)) {
      return t('apply.cvIncomplete');
    }
    const template = t(`cv:templates.${cv.templateId}`);
    return countParisDays(cv.updatedAt, getServerNow()) === 0
      ? t('apply.cvUpdatedToday', { template })
      : t('apply.cvUpdated', {
          template,
          date: formatDate(cv.updatedAt, 'dayMonth'),
        });
  }

  return (
    <Stack role="radiogroup" aria-label={t('apply.cvChoice')} gap={spacing.xs}>
      {cvs.map(cv => (
        <ChoiceCard
          key={cv.id}
          title={cv.title}
          subtitle={describeCv(cv)}
          left={<CvThumbnail templateId={cv.templateId} />}
          selected={cv.id === selectedId}
          onPress={() => onSelect(cv.id)}
        />
      ))}
    </Stack>
  );
}
