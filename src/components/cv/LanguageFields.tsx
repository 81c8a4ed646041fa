import type { ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { isEnglish } from '../../services/cv/cvContent';
import { FormChips, FormDateField, FormTextField, Notice } from '../ui';
import { LANGUAGE_LEVELS, type ItemValues } from './itemSchema';

export function LanguageFields({
  form,
}: {
  form: UseFormReturn<ItemValues>;
}): ReactElement {
  const { t } = useTranslation(['cv', 'common']);
  const { control } = form;
  const [title, estimatedScore, officialScore] = useWatch({
    control,
    name: ['title', 'estimatedToeicScore', 'officialScore'],
  });
  const levelOptions = [
    ...LANGUAGE_LEVELS.map(level => ({
      value: level,
      label: level === 'native' ? t('item.native') : level,
    })),
    { value: '', label: t('item.noLevel') },
  ];
  return (
    <>
      <FormChips
        control={control}
        name="level"
        label={t('item.level')}
        options={levelOptions}
      />
      {estimatedScore !== null && (
        <Notice
          tone="accent"
          title={t('toeic.estimate', { score: estimatedScore })}
          message={t('toeic.estimateHint')}
          actionLabel={t('common:actions.remove')}
          onAction={() => form.setValue('estimatedToeicScore', null)}
        />
      )}
      {(isEnglish(title) || officialScore !== '') && (
        <FormTextField
          optional
          control={control}
          name="officialScore"
          label={t('toeic.officialScore')}
          inputMode="numeric"
        />
      )}
      {officialScore !== '' && (
        <FormDateField
          control={control}
          name="officialDate"
          label={t('toeic.officialDate')}
          mode="month"
        />
      )}
    </>
  );
}
