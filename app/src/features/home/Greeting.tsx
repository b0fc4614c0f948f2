import { totalsOf, type Reader } from '@story/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useChild } from '../../data/contexts.ts';
import { useWords } from '../../i18n/useWords.ts';
import { useChildNavigation } from '../../navigation/routes.ts';
import { Avatar } from '../../ui/Art.tsx';
import { Awning } from '../../ui/Awning.tsx';
import { CutOut } from '../../ui/CutOut.tsx';
import { Icon } from '../../ui/Icon.tsx';
import { Row } from '../../ui/Screen.tsx';
import { Text } from '../../ui/Text.tsx';
import { RADIUS, SPACE } from '../../ui/theme.ts';
import { Touchable } from '../../ui/Touchable.tsx';

export function Greeting({ reader }: { reader: Reader }): ReactNode {
  const words = useWords();
  const child = useChild();
  const navigation = useChildNavigation();
  const { streakDays } = totalsOf(reader.progress, reader.today);
  return (
    <Awning>
      <Row>
        <Touchable
          aria-label={words('home.switchReader')}
          onPress={() => navigation.popTo('ProfilePicker')}
        >
          <Avatar avatar={child.avatar} size={56} />
        </Touchable>
        <Text role="heading" kind="title" color="onSky" numberOfLines={2} style={styles.hello}>
          {words('home.hello', { name: child.name })}
        </Text>
        <CutOut
          tone="sky"
          radius={RADIUS.round}
          aria-label={words('journey.streak', { count: streakDays })}
          faceStyle={styles.streak}
          onPress={() => navigation.navigate('Tabs', { screen: 'Journey' })}
        >
          <Icon name="flame" color={streakDays > 0 ? 'lamp' : 'onSky'} />
          <Text kind="label" color="onSky">
            {String(streakDays)}
          </Text>
        </CutOut>
      </Row>
    </Awning>
  );
}

const styles = StyleSheet.create({
  hello: { flex: 1 },
  streak: { gap: SPACE.tiny, paddingHorizontal: SPACE.medium },
});
