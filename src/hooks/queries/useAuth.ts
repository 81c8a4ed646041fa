import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { Platform as OperatingSystem } from 'react-native';
import { getLanguage } from '../../i18n';
import { usePlatform } from '../../platform';
import { api } from '../../services/api';
import type { Schemas } from '../../services/apiTypes';
import { signIn } from '../../services/session';

export function useRequestCode(): UseMutationResult<void, Error, string> {
  return useMutation({
    mutationFn: email =>
      api.post('/auth/code/request', {
        body: { email, language: getLanguage() },
      }),
  });
}

export function useVerifyCode(
  email: string,
): UseMutationResult<void, Error, string> {
  return useMutation({
    mutationFn: async code => {
      const { token, user } = await api.post('/auth/code/verify', {
        body: { email, code },
      });
      await signIn(token, user);
    },
  });
}

/** The result is `false` when the user closes the system's passkey sheet. */
export function usePasskeySignIn(): UseMutationResult<boolean, Error, void> {
  const { passkeys } = usePlatform();
  return useMutation({
    mutationFn: async () => {
      const { challengeId, options } = await api.post(
        '/auth/passkey/challenge',
      );
      const credential = await passkeys.getCredential(options);
      if (!credential) {
        return false;
      }
      const { token, user } = await api.post('/auth/passkey/verify', {
        body: { challengeId, credential },
      });
      await signIn(token, user);
      return true;
    },
  });
}

/** The result is `null` when the user closes the system's passkey sheet. */
export function useRegisterPasskey(): UseMutationResult<
  Schemas['Passkey'] | null,
  Error,
  void
> {
  const { passkeys } = usePlatform();
  return useMutation({
    mutationFn: async () => {
      const { challengeId, options } = await api.post(
        '/auth/passkey/registration/challenge',
      );
      const credential = await passkeys.createCredential(options);
      const name = OperatingSystem.select({ ios: 'iOS', android: 'Android' });
      return (
        credential &&
        api.post('/auth/passkey/registration/verify', {
          body: { challengeId, credential, name },
        })
      );
    },
  });
}
