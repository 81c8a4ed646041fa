import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import { FormProvider, useForm, type FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View, type ScrollView } from 'react-native';
import { z } from 'zod';
import { AuthErrorNotice } from '../../components/auth/AuthErrorNotice';
import { AuthHeading } from '../../components/auth/AuthHeading';
import { LegalLinks } from '../../components/auth/LegalLinks';
import { ProfileFields } from '../../components/auth/ProfileFields';
import { profileSchema } from '../../components/auth/profileSchema';
import {
  Button,
  confirm,
  FormCheckbox,
  Screen,
  ScreenHeader,
  Stack,
} from '../../components/ui';
import { useUpdateProfile } from '../../hooks/queries/useUpdateProfile';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { createMessage, getLanguage } from '../../i18n';
import { signOut } from '../../services/session';
import { spacing } from '../../theme';

const setupSchema = profileSchema.extend({
  acceptTerms: z
    .boolean()
    .refine(Boolean, createMessage('auth:profile.termsRequired')),
});

export function ProfileSetupScreen() {
  const { t } = useTranslation(['auth', 'common', 'shell']);
  const { displayName, city } = useCurrentUser();
  const update = useUpdateProfile();
  const form = useForm({
    resolver: zodResolver(setupSchema),
    defaultValues: {
      displayName,
      city,
      targetExam: 'TOEIC',
      acceptTerms: false,
    },
  });
  const scrollRef = useRef<ScrollView>(null);
  const submit = form.handleSubmit(
    values => update.mutate({ ...values, language: getLanguage() }),
    scrollToError,
  );

  // On a small phone, the terms and the first fields are not visible together.
  function scrollToError({ acceptTerms, ...fieldErrors }: FieldErrors): void {
    if (acceptTerms && Object.keys(fieldErrors).length === 0) {
      scrollRef.current?.scrollToEnd();
    } else {
      scrollRef.current?.scrollTo({ y: 0 });
    }
  }

  async function leaveSetup(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('shell:signOut.title'),
      message: t('common:discard.message'),
      confirmLabel: t('shell:drawer.signOut'),
    });
    if (isConfirmed) {
      await signOut();
    }
  }

  return (
    <Screen
      gap={spacing.md}
      scrollRef={scrollRef}
      header={<ScreenHeader onBack={leaveSetup} />}
      footer={
        <>
          <AuthErrorNotice error={update.error} />
          <Button
            label={t('profile.submit')}
            loading={update.isPending}
            onPress={submit}
          />
        </>
      }
    >
      <AuthHeading title={t('profile.title')} message={t('profile.message')} />
      <Stack gap={spacing.xs}>
        <FormProvider {...form}>
          <ProfileFields />
        </FormProvider>
        <View>
          <FormCheckbox
            control={form.control}
            name="acceptTerms"
            label={t('profile.acceptTerms')}
          />
          <LegalLinks />
        </View>
      </Stack>
    </Screen>
  );
}
