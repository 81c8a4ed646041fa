import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AuthHeading } from '../../components/auth/AuthHeading';
import { CodeError } from '../../components/auth/CodeError';
import {
  Button,
  CodeInput,
  Screen,
  ScreenHeader,
  showToast,
  Stack,
  type CodeInputRef,
} from '../../components/ui';
import { useRequestCode, useVerifyCode } from '../../hooks/queries/useAuth';
import type { ScreenProps } from '../../navigation/types';
import { hasErrorCode } from '../../services/apiError';
import { spacing } from '../../theme';

const CODE_LENGTH = 6;

export function CodeScreen({ navigation, route }: ScreenProps<'Code'>) {
  const { t } = useTranslation(['auth', 'common']);
  const { email } = route.params;
  const inputRef = useRef<CodeInputRef>(null);
  const [code, setCode] = useState('');
  const verification = useVerifyCode(email);
  const codeRequest = useRequestCode();
  const error = verification.error ?? codeRequest.error;
  const isCodeWrong = hasErrorCode(error, 'wrongCode');

  function verifyCode(value: string): void {
    if (!verification.isPending) {
      verification.mutate(value);
    }
  }

  function changeCode(value: string): void {
    setCode(value);
    if (error) {
      verification.reset();
      codeRequest.reset();
    }
  }

  function clearCode(): void {
    inputRef.current?.clear();
    inputRef.current?.focus();
    changeCode('');
  }

  function resendCode(): void {
    clearCode();
    codeRequest.mutate(email, { onSuccess: () => showToast(t('code.resent')) });
  }

  return (
    <Screen
      gap={spacing.xxl}
      header={<ScreenHeader onBack={navigation.goBack} />}
    >
      <AuthHeading
        title={t('code.title')}
        message={t('code.sentTo', { email })}
      />
      <Stack gap={spacing.md}>
        <CodeInput
          ref={inputRef}
          label={t('code.label')}
          invalid={isCodeWrong}
          onChange={changeCode}
          onFilled={verifyCode}
        />
        {error && <CodeError error={error} />}
      </Stack>
      <Stack gap={spacing.xs}>
        <Button
          label={
            verification.isError ? t('common:actions.retry') : t('code.submit')
          }
          loading={verification.isPending}
          disabled={code.length < CODE_LENGTH}
          // Sending the same wrong code again would only use up an attempt.
          onPress={isCodeWrong ? clearCode : () => verifyCode(code)}
        />
        <Button
          small
          variant="text"
          icon={RotateCw}
          label={t('code.resend')}
          loading={codeRequest.isPending}
          onPress={resendCode}
        />
      </Stack>
    </Screen>
  );
}
