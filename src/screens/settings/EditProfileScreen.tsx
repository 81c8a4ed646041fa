import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ProfileFields } from '../../components/auth/ProfileFields';
import { profileSchema } from '../../components/auth/profileSchema';
import { RecruiterProfileFields } from '../../components/settings/RecruiterProfileFields';
import {
  Button,
  Notice,
  Screen,
  ScreenHeader,
  showToast,
} from '../../components/ui';
import { useUpdateProfile } from '../../hooks/queries/useUpdateProfile';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import type { ScreenProps } from '../../navigation/types';
import { describeError } from '../../services/describeError';

export function EditProfileScreen({ navigation }: ScreenProps<'EditProfile'>) {
  const { t } = useTranslation(['settings', 'common']);
  const { displayName, studyLevel, city, targetExam, role } = useCurrentUser();
  const update = useUpdateProfile();
  const form = useForm({
    resolver: zodResolver(profileSchema),
    defaultValues: { displayName, studyLevel, city, targetExam },
  });
  const { allowLeave } = useLeaveGuard(form.formState.isDirty);
  const saveProfile = form.handleSubmit(values =>
    update.mutate(values, {
      onSuccess: () => {
        showToast(t('profile.saved'), { tone: 'success' });
        allowLeave();
        navigation.goBack();
      },
    }),
  );

  return (
    <Screen
      header={
        <ScreenHeader onBack={navigation.goBack} title={t('profile.title')} />
      }
      footer={
        <>
          {update.error && (
            <Notice tone="danger" message={describeError(update.error)} />
          )}
          <Button
            label={t('common:actions.save')}
            loading={update.isPending}
            onPress={saveProfile}
          />
        </>
      }
    >
      <FormProvider {...form}>
        {role === 'recruiter' ? <RecruiterProfileFields /> : <ProfileFields />}
      </FormProvider>
    </Screen>
  );
}
