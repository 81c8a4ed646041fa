import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Exam } from '../../services/practice/exams';
import { SegmentedControl } from '../ui';

interface ExamTabsProps {
  value: Exam;
  onChange: (exam: Exam) => void;
}

export function ExamTabs({ value, onChange }: ExamTabsProps): ReactElement {
  const { t } = useTranslation('practice');
  return (
    <SegmentedControl<Exam>
      label={t('picker.exam')}
      options={[
        { value: 'TOEIC', label: 'TOEIC' },
        { value: 'CFA', label: 'CFA · Finance' },
      ]}
      value={value}
      onChange={onChange}
    />
  );
}
