import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { usePhone } from '../../data/contexts.ts';
import { useLanguage } from '../../i18n/useWords.ts';

/** Has a sign-in code mailed to an address, in the parent's language. */
export function useCodeRequest({ resetsPin = false } = {}): UseMutationResult<
  unknown,
  Error,
  string
> {
  const { session } = usePhone();
  const language = useLanguage();
  return useMutation({
    mutationFn: (email) => session.signIn.requestCode({ email, language, resetsPin }),
  });
}
