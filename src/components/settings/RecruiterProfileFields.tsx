import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { spacing } from '../../theme';
import type { ProfileValues } from '../auth/profileSchema';
import { FormTextField, Stack } from '../ui';

/** The fields of `profileSchema` that concern a recruiter. Requires a `FormProvider`. */
export function RecruiterProfileFields(): ReactElement {
  const { t } = useTranslation('settings');
  const { control } = useFormContext<ProfileValues>();
  return (
    <Stack gap={spacing.lg}>
      <FormTextField
        control={control}
        name="displayName"
        label={t('profile.recruiterName')}
        hint={t('profile.recruiterNameHint')}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="city"
        label={t('profile.recruiterCity')}
        icon={MapPin}
        autoCapitalize="words"
        textContentType="addressCity"
      />
    </Stack>
  );
}
