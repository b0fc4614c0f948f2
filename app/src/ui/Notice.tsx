import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { failureCodeOf } from '../data/api/failure.ts';
import { useWords } from '../i18n/useWords.ts';
import { art, Art } from './Art.tsx';
import { Button } from './Button.tsx';
import { Column, Scroller } from './Screen.tsx';
import { Text } from './Text.tsx';
import { SPACE, useColors } from './theme.ts';
import { useScreenShape } from './useScreenShape.ts';

interface NoticeProps {
  illustration: keyof typeof art.illustrations;
  title: string;
  advice: string;
  children?: ReactNode;
}

/** Fills the place of what cannot be shown, and says what to do next. */
export function Notice({ illustration, title, advice, children }: NoticeProps): ReactNode {
  const { isFlat } = useScreenShape();
  return (
    <Column style={[styles.notice, isFlat && styles.flat]}>
      <Art source={art.illustrations[illustration]} width={200} height={160} />
      <View style={styles.message}>
        <Text role="heading" kind="title" centered>
          {title}
        </Text>
        <Text color="softInk" centered>
          {advice}
        </Text>
        {children}
      </View>
    </Column>
  );
}

export function FailureNotice(props: { error: unknown; onRetry: () => void }): ReactNode {
  const words = useWords();
  const kind = failureCodeOf(props.error) === 'offline' ? 'offline' : 'error';
  return (
    <Scroller>
      <Notice
        illustration={kind}
        title={words(`common.${kind}Title`)}
        advice={words(`common.${kind}Advice`)}
      >
        <Button tone="lamp" icon="retry" label={words('common.retry')} onPress={props.onRetry} />
      </Notice>
    </Scroller>
  );
}

export function Loading(): ReactNode {
  const words = useWords();
  const colors = useColors();
  return (
    <Column style={styles.notice}>
      <ActivityIndicator
        size="large"
        color={colors.lampEdge}
        aria-label={words('common.loading')}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  notice: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.medium },
  flat: { flexDirection: 'row' },
  message: { flexShrink: 1, maxWidth: '100%', alignItems: 'center', gap: SPACE.medium },
});
