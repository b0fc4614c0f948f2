import { isEmail, tidyEmail } from '@story/core';
import { useState, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { describeFailure } from '../../i18n/describeFailure.ts';
import { useWords } from '../../i18n/useWords.ts';
import type { SignInScreenProps } from '../../navigation/routes.ts';
import { art, Art } from '../../ui/Art.tsx';
import { Awning } from '../../ui/Awning.tsx';
import { Button } from '../../ui/Button.tsx';
import { Field, TextBox } from '../../ui/Field.tsx';
import { Column, Screen, Scroller } from '../../ui/Screen.tsx';
import { Text } from '../../ui/Text.tsx';
import { SPACE } from '../../ui/theme.ts';
import { useScreenShape } from '../../ui/useScreenShape.ts';
import { LegalLinks } from '../legal/LegalLinks.tsx';
import { ProviderButtons } from './ProviderButtons.tsx';
import { useCodeRequest } from './useCodeRequest.ts';

export function EmailScreen({ navigation }: SignInScreenProps<'Email'>): ReactNode {
  const words = useWords();
  // The picture makes way for the keyboard, so that the field and its button stay in view.
  const [isTyping, setIsTyping] = useState(false);
  const { isShort } = useScreenShape();
  const codeRequest = useCodeRequest();
  const { control, handleSubmit } = useForm({ defaultValues: { email: '' } });
  const { field, fieldState } = useController({
    control,
    name: 'email',
    rules: { validate: (typed) => isEmail(tidyEmail(typed)) || words('signIn.emailInvalid') },
  });
  const submit = handleSubmit((typed) => {
    if (codeRequest.isPending) return;
    const email = tidyEmail(typed.email);
    codeRequest.mutate(email, { onSuccess: () => navigation.navigate('Code', { email }) });
  });

  return (
    <Screen>
      <Scroller>
        <Welcome showsPicture={!isTyping && !isShort} />
        <Column style={styles.form}>
          <Field
            label={words('signIn.email')}
            problem={fieldState.error?.message ?? describeFailure(codeRequest.error, words)}
          >
            <TextBox
              label={words('signIn.email')}
              value={field.value}
              onChangeText={field.onChange}
              onFocus={() => setIsTyping(true)}
              onSubmitEditing={() => void submit()}
              inputMode="email"
              autoComplete="email"
              autoCapitalize="none"
              autoCorrect={false}
              enterKeyHint="send"
            />
          </Field>
          <Button
            tone="lamp"
            label={words(codeRequest.isError ? 'common.retry' : 'signIn.sendCode')}
            isBusy={codeRequest.isPending}
            onPress={() => void submit()}
          />
          <ProviderButtons onCodeSent={(code) => navigation.navigate('Code', code)} />
          <Text kind="caption" color="softInk" centered>
            {words('signIn.consent')}
          </Text>
          <LegalLinks documents={['privacy', 'terms']} />
        </Column>
      </Scroller>
    </Screen>
  );
}

function Welcome({ showsPicture }: { showsPicture: boolean }): ReactNode {
  const words = useWords();
  return (
    <Awning>
      <View style={styles.welcome}>
        {showsPicture && <Art source={art.illustrations.welcome} width={280} height={198} />}
        <Text role="heading" kind="display" color="lamp" language="en" centered>
          Bilingual Kids Story
        </Text>
        <Text color="onSky" centered>
          {words('signIn.tagline')}
        </Text>
        <Text kind="caption" color="onSky" centered>
          {words('signIn.promise')}
        </Text>
      </View>
    </Awning>
  );
}

const styles = StyleSheet.create({
  welcome: { alignItems: 'center', paddingVertical: SPACE.large },
  form: { paddingTop: SPACE.huge },
});
