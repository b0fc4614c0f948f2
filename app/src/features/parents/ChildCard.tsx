import { languagesOf, type Child } from '@story/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { nameLanguages } from '../../i18n/languageNames.ts';
import { useWords } from '../../i18n/useWords.ts';
import { useParentNavigation } from '../../navigation/routes.ts';
import { Avatar } from '../../ui/Art.tsx';
import { Button } from '../../ui/Button.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Row } from '../../ui/Screen.tsx';
import { RADIUS, SPACE, useColors } from '../../ui/theme.ts';

export function ChildCard({ child }: { child: Child }): ReactNode {
  const words = useWords();
  const navigation = useParentNavigation();
  return (
    <View style={[styles.card, { backgroundColor: useColors().glow }]}>
      <ListRow
        picture={<Avatar avatar={child.avatar} size={56} />}
        title={child.name}
        detail={nameLanguages(languagesOf(child.languages))}
        onPress={() => navigation.navigate('ProfileEditor', { child })}
      />
      <Row style={styles.buttons}>
        <Button
          icon="time"
          label={words('rules.title')}
          style={styles.button}
          onPress={() => navigation.navigate('ChildRules', { child })}
        />
        <Button
          icon="chart"
          label={words('progress.title')}
          style={styles.button}
          onPress={() => navigation.navigate('Progress', { child })}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.small, padding: SPACE.small, borderRadius: RADIUS.large },
  buttons: { flexWrap: 'wrap', gap: SPACE.small },
  button: { flexGrow: 1 },
});
