import { EXAM_PARTS } from '../../services/practice/exams';
import { getExam } from '../../services/editor/questionForm';
import { usePartNames } from '../practice/usePartNames';
import type { Option } from '../ui';

/** Returns every TOEIC part, then every CFA topic. */
export function usePartOptions(): Option<string>[] {
  const { getPartHeading } = usePartNames();
  return [...EXAM_PARTS.TOEIC, ...EXAM_PARTS.CFA].map(part => ({
    value: part,
    label: `${getExam(part)} · ${getPartHeading(part)}`,
  }));
}
