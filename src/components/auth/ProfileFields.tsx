import MapPin from 'lucide-react-native/icons/map-pin';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { ChoiceCard, Field, FormChips, FormTextField, Row, Stack } from '../ui';
import {
  STUDY_LEVELS,
  TARGET_EXAMS,
  type ProfileValues,
} from './profileSchema';

/** The fields of `profileSchema`. Render them inside a react-hook-form `FormProvider`. */
export function ProfileFields() {
  const { t } = useTranslation(['auth', 'common']);
  const { control } = useFormContext<ProfileValues>();
  const { field: targetExam } = useController({ control, name: 'targetExam' });

  return (
    <Stack gap={spacing.lg}>
      <FormTextField
        control={control}
        name="displayName"
        label={t('profile.name')}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormChips
        control={control}
        name="studyLevel"
        label={t('profile.studyLevel')}
        options={STUDY_LEVELS.map(value => ({
          value,
          label: t(`common:studyLevel.${value}`),
        }))}
      />
      <FormTextField
        control={control}
        name="city"
        label={t('profile.city')}
        icon={MapPin}
        autoCapitalize="words"
        textContentType="addressCity"
      />
      <Field label={t('profile.targetExam')}>
        <Row
          role="radiogroup"
          aria-label={t('profile.targetExam')}
          align="stretch"
        >
          {TARGET_EXAMS.map(exam => (
            <ChoiceCard
              key={exam}
              stacked
              title={t(`profile.exam.${exam}`)}
              subtitle={t(`profile.examSubtitle.${exam}`)}
              selected={targetExam.value === exam}
              onPress={() => targetExam.onChange(exam)}
              style={styles.choice}
            />
          ))}
        </Row>
      </Field>
    </Stack>
  );
}

const styles = StyleSheet.create({ choice: { flex: 1 } });
