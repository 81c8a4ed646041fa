import BookOpen from 'lucide-react-native/icons/book-open';
import Headphones from 'lucide-react-native/icons/headphones';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  getAccuracy,
  type PartAccuracy,
} from '../../services/practice/accuracy';
import {
  EXAM_PARTS,
  EXAM_SECTIONS,
  type Exam,
  type ExamSection,
  type Part,
} from '../../services/practice/exams';
import { useFormat } from '../../utils/format';
import {
  IconTile,
  ListGroup,
  ListRow,
  SegmentedControl,
  type IconComponent,
} from '../ui';
import { usePartNames } from './usePartNames';

interface PartPickerProps {
  exam: Exam;
  part: Part;
  /** False for a timed exam, which covers every part. */
  isSelectable: boolean;
  accuracies: PartAccuracy[] | undefined;
  onChange: (part: Part) => void;
}

const SECTION_ICONS: Record<string, IconComponent | undefined> = {
  listening: Headphones,
  reading: BookOpen,
};

export function PartPicker({
  exam,
  part,
  isSelectable,
  accuracies,
  onChange,
}: PartPickerProps): ReactElement {
  const { t } = useTranslation('practice');
  const { formatPercent } = useFormat();
  const { getPartName } = usePartNames();
  const sections: readonly ExamSection[] = EXAM_SECTIONS[exam];
  const section =
    sections.find(({ parts }) => parts.some(candidate => candidate === part)) ??
    sections[0];

  function describeAccuracy(rowPart: Part): string | undefined {
    const accuracy = accuracies?.find(item => item.part === rowPart);
    if (!accuracy) {
      return undefined;
    }
    return accuracy.answeredCount > 0
      ? t('picker.accuracy', { percent: formatPercent(getAccuracy(accuracy)) })
      : t('picker.notPractised');
  }

  return (
    <ListGroup dividers={false}>
      <SegmentedControl<Part>
        variant="underline"
        label={t('picker.section')}
        options={sections.map(item => ({
          value: item.parts[0],
          label: t(`sections.${item.name}`),
          icon: SECTION_ICONS[item.name],
        }))}
        value={section.parts[0]}
        onChange={onChange}
      />
      <View role={isSelectable ? 'radiogroup' : undefined}>
        {section.parts.map(rowPart => {
          const isSelected = isSelectable && rowPart === part;
          return (
            <ListRow
              key={rowPart}
              title={getPartName(rowPart)}
              subtitle={describeAccuracy(rowPart)}
              left={
                <IconTile
                  size={36}
                  text={String(EXAM_PARTS[exam].indexOf(rowPart) + 1)}
                  color={isSelected ? 'accent' : 'surfaceMuted'}
                  iconColor={isSelected ? 'onAccent' : 'textPrimary'}
                />
              }
              selected={isSelectable ? isSelected : undefined}
              onPress={isSelectable ? () => onChange(rowPart) : undefined}
            />
          );
        })}
      </View>
    </ListGroup>
  );
}
