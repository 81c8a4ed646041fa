import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { QuestionFilters } from '../../hooks/queries/useEditorQuestions';
import { usePartNames } from '../practice/usePartNames';
import { Chip, ChipRow, OptionSheet } from '../ui';
import { usePartOptions } from './usePartOptions';

const STATES = ['draft', 'published', 'awaitingAudio'] as const;

interface QuestionFilterBarProps {
  filters: QuestionFilters;
  onChange(filters: QuestionFilters): void;
}

export function QuestionFilterBar({
  filters,
  onChange,
}: QuestionFilterBarProps): ReactElement {
  const { t } = useTranslation('editor');
  const { getPartLabel } = usePartNames();
  const partOptions = usePartOptions();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { exam, part } = filters;

  function selectScope(scope: string): void {
    const isExam = scope === 'TOEIC' || scope === 'CFA';
    onChange({
      state: filters.state,
      exam: isExam ? scope : undefined,
      part: isExam || scope === '' ? undefined : scope,
    });
  }

  return (
    <>
      <ChipRow>
        <Chip
          label={part ? getPartLabel(part) : (exam ?? t('questions.allParts'))}
          trailingIcon={ChevronDown}
          selected={Boolean(part ?? exam)}
          onPress={() => setIsSheetVisible(true)}
        />
        {STATES.map(state => (
          <Chip
            key={state}
            role="checkbox"
            label={t(`stateFilters.${state}`)}
            selected={filters.state === state}
            onPress={() =>
              onChange({
                ...filters,
                state: filters.state === state ? undefined : state,
              })
            }
          />
        ))}
      </ChipRow>
      <OptionSheet
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={t('question.part')}
        options={[
          { value: '', label: t('questions.allParts') },
          { value: 'TOEIC', label: 'TOEIC' },
          { value: 'CFA', label: 'CFA' },
          ...partOptions,
        ]}
        value={part ?? exam ?? ''}
        onChange={selectScope}
      />
    </>
  );
}
