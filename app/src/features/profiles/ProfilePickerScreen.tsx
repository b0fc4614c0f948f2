import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useFamily } from '../../data/contexts.ts';
import { useIsBedtimeFor } from '../../data/useBedtime.ts';
import { useWords } from '../../i18n/useWords.ts';
import type { FamilyScreenProps } from '../../navigation/routes.ts';
import { Avatar } from '../../ui/Art.tsx';
import { Button } from '../../ui/Button.tsx';
import { Column, Screen, Scroller } from '../../ui/Screen.tsx';
import { Starfield } from '../../ui/Starfield.tsx';
import { Text } from '../../ui/Text.tsx';
import { SPACE } from '../../ui/theme.ts';
import { Touchable } from '../../ui/Touchable.tsx';
import { useHush } from '../../voice/useHush.ts';
import { usePhrases } from '../../voice/usePhrases.ts';
import { useOpeningSpeech } from '../../voice/useVoice.ts';

const AVATAR_SIZE = 132;

export function ProfilePickerScreen({ navigation }: FamilyScreenProps<'ProfilePicker'>): ReactNode {
  const words = useWords();
  const children = useStore(useFamily().children);
  const question = usePhrases()('who-is-reading');
  useHush(useIsBedtimeFor(children));
  useOpeningSpeech([question]);

  return (
    <Screen ground="sky">
      <Starfield />
      <Scroller>
        <Column style={styles.middle}>
          <Text role="heading" kind="display" color="onSky" centered>
            {question.text}
          </Text>
          <View style={styles.niches}>
            {children.map((child) => (
              <Touchable
                key={child.id}
                style={styles.niche}
                onPress={() => navigation.navigate('Child', { childId: child.id })}
              >
                <Avatar avatar={child.avatar} size={AVATAR_SIZE} />
                <Text kind="title" color="onSky" centered>
                  {child.name}
                </Text>
              </Touchable>
            ))}
          </View>
        </Column>
        <Button
          tone="sky"
          icon="parents"
          label={words('parents.title')}
          style={styles.parents}
          onPress={() => navigation.navigate('Parents')}
        />
      </Scroller>
    </Screen>
  );
}

const styles = StyleSheet.create({
  middle: { flexGrow: 1, justifyContent: 'center', gap: SPACE.huge },
  niches: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: SPACE.wide },
  niche: { width: AVATAR_SIZE, gap: SPACE.small },
  parents: { alignSelf: 'center', margin: SPACE.wide },
});
