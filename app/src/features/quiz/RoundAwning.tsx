import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useChildNavigation } from '../../navigation/routes.ts';
import { Awning } from '../../ui/Awning.tsx';
import { RoundButton } from '../../ui/Button.tsx';
import { ProgressBar } from '../../ui/ProgressBar.tsx';
import { Row } from '../../ui/Screen.tsx';
import { Text } from '../../ui/Text.tsx';
import { SPACE } from '../../ui/theme.ts';

/** The top of a quiz or a game: the way out, and how far along it is. */
export function RoundAwning(props: { title: string; exitLabel: string; share: number }): ReactNode {
  const navigation = useChildNavigation();
  return (
    <Awning>
      <Row>
        <RoundButton
          tone="sky"
          icon="close"
          label={props.exitLabel}
          onPress={() => navigation.goBack()}
        />
        <View style={styles.place}>
          <Text kind="smallLabel" color="onSky">
            {props.title}
          </Text>
          <ProgressBar share={props.share} track="skyCard" fill="lamp" />
        </View>
      </Row>
    </Awning>
  );
}

const styles = StyleSheet.create({ place: { flex: 1, gap: SPACE.tiny } });
