import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  saveScoreTarget,
  type Progress,
} from '../../hooks/queries/useProgress';
import { createMessage } from '../../i18n';
import { BottomSheet, Button, FormTextField } from '../ui';
import { showSaveFailure } from './showSaveFailure';

const SCORE_RANGES = {
  TOEIC: { min: 10, max: 990 },
  CFA: { min: 10, max: 100 },
};

interface TargetSheetProps {
  progress: Progress;
  visible: boolean;
  onClose: () => void;
}

export function TargetSheet({
  progress: { exam, targetScore },
  visible,
  onClose,
}: TargetSheetProps): ReactElement {
  const { t } = useTranslation(['practice', 'common']);
  const range = SCORE_RANGES[exam];
  const schema = z.object({
    score: z
      .string()
      .trim()
      .refine(
        text =>
          /^\d+$/.test(text) &&
          Number(text) >= range.min &&
          Number(text) <= range.max,
        createMessage('common:validation.range', range),
      ),
  });
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    values: { score: String(targetScore ?? '') },
  });
  const saveTarget = handleSubmit(({ score }) =>
    saveScoreTarget({ exam, score: Number(score) }).then(
      onClose,
      showSaveFailure,
    ),
  );
  return (
    <BottomSheet
      visible={visible}
      onClose={onClose}
      title={t('target.title')}
      footer={<Button label={t('common:actions.save')} onPress={saveTarget} />}
    >
      <FormTextField
        control={control}
        name="score"
        label={t(`target.label.${exam}`)}
        hint={t(`target.hint.${exam}`)}
        inputMode="numeric"
        onSubmitEditing={() => saveTarget()}
      />
    </BottomSheet>
  );
}
