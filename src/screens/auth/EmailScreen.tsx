import { zodResolver } from '@hookform/resolvers/zod';
import Mail from 'lucide-react-native/icons/mail';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { AuthErrorNotice } from '../../components/auth/AuthErrorNotice';
import { AuthHeading } from '../../components/auth/AuthHeading';
import { LegalLinks } from '../../components/auth/LegalLinks';
import {
  Button,
  FormTextField,
  Screen,
  ScreenHeader,
  Stack,
} from '../../components/ui';
import { useRequestCode } from '../../hooks/queries/useAuth';
import { createMessage } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';
import { createTextSchema } from '../../utils/textSchema';

const emailSchema = z.object({
  email: createTextSchema({ min: 1, max: 254 }).regex(
    /^[^\s@]+@[^\s@]+\.[^\s@.]+$/,
    createMessage('common:validation.email'),
  ),
});

export function EmailScreen({ navigation }: ScreenProps<'Email'>) {
  const { t } = useTranslation('auth');
  const codeRequest = useRequestCode();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(emailSchema),
    defaultValues: { email: '' },
  });
  const submit = handleSubmit(({ email }) => {
    if (!codeRequest.isPending) {
      codeRequest.mutate(email, {
        onSuccess: () => navigation.navigate('Code', { email }),
      });
    }
  });

  return (
    <Screen
      gap={spacing.xl}
      header={<ScreenHeader onBack={navigation.goBack} />}
      footer={
        <Button
          label={t('email.submit')}
          loading={codeRequest.isPending}
          onPress={submit}
        />
      }
    >
      <AuthHeading title={t('email.title')} message={t('email.message')} />
      <Stack gap={spacing.sm}>
        <FormTextField
          control={control}
          name="email"
          label={t('email.label')}
          placeholder={t('email.placeholder')}
          icon={Mail}
          autoFocus
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
          onSubmitEditing={() => submit()}
        />
        <AuthErrorNotice error={codeRequest.error} />
        <LegalLinks />
      </Stack>
    </Screen>
  );
}
