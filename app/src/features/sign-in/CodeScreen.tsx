import { isCode, tidyCode } from '@story/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { usePhone } from '../../data/contexts.ts';
import { describeFailure } from '../../i18n/describeFailure.ts';
import { useWords } from '../../i18n/useWords.ts';
import type { SignInRoutes, SignInScreenProps } from '../../navigation/routes.ts';
import { art, Art } from '../../ui/Art.tsx';
import { Button } from '../../ui/Button.tsx';
import { Field, TextBox } from '../../ui/Field.tsx';
import { Page } from '../../ui/Page.tsx';
import { Problem } from '../../ui/Problem.tsx';
import { Row } from '../../ui/Screen.tsx';
import { Text } from '../../ui/Text.tsx';
import { useCodeRequest } from './useCodeRequest.ts';

type CodeEntryProps = SignInRoutes['Code'] & {
  /** A child may be holding the phone, which must then not offer the code from the mailbox. */
  resetsPin?: boolean;
};

export function CodeScreen({ route }: SignInScreenProps<'Code'>): ReactNode {
  return <CodeEntry {...route.params} />;
}

export function CodeEntry(props: CodeEntryProps): ReactNode {
  const { email, resetsPin } = props;
  const words = useWords();
  const resend = useCodeRequest({ resetsPin });
  return (
    <Page title={words('signIn.checkMail')}>
      <Row>
        <Art source={art.illustrations.mail} width={120} height={96} />
        <Text aria-live="polite">
          {words(resend.isSuccess ? 'signIn.newCodeSent' : 'signIn.codeSent', { email })}
        </Text>
      </Row>
      {/* A new code starts with an empty field. */}
      <CodeForm key={resend.submittedAt} {...props} />
      <Button
        label={words('signIn.sendNewCode')}
        isBusy={resend.isPending}
        onPress={() => resend.mutate(email)}
      />
      <Problem message={describeFailure(resend.error, words)} />
    </Page>
  );
}

function CodeForm({ email, linkTicket, resetsPin }: CodeEntryProps): ReactNode {
  const words = useWords();
  const { session } = usePhone();
  const signIn = useMutation({
    mutationFn: async (code: string) =>
      session.enter(await session.signIn.withCode({ email, code, linkTicket })),
  });
  const { control, handleSubmit } = useForm({ defaultValues: { code: '' } });
  const { field, fieldState } = useController({
    control,
    name: 'code',
    rules: { validate: (code) => isCode(code) || words('signIn.codeIncomplete') },
  });
  const submit = handleSubmit(({ code }) => {
    if (!signIn.isPending) signIn.mutate(code);
  });

  function type(typed: string): void {
    const code = tidyCode(typed);
    field.onChange(code);
    if (isCode(code) && code !== field.value) void submit();
  }

  return (
    <>
      <Field
        label={words('signIn.code')}
        problem={fieldState.error?.message ?? describeFailure(signIn.error, words)}
      >
        <TextBox
          label={words('signIn.code')}
          value={field.value}
          onChangeText={type}
          inputMode="numeric"
          autoComplete={resetsPin ? 'off' : 'one-time-code'}
          autoFocus
          style={styles.code}
        />
      </Field>
      <Button
        tone="lamp"
        label={words(signIn.isError ? 'common.retry' : 'signIn.signIn')}
        isBusy={signIn.isPending}
        onPress={() => void submit()}
      />
    </>
  );
}

const styles = StyleSheet.create({
  code: { fontSize: 30, letterSpacing: 8, textAlign: 'center' },
});
