import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useWords } from '../i18n/useWords.ts';
import { RoundButton } from './Button.tsx';
import { Row } from './Screen.tsx';
import { Starfield } from './Starfield.tsx';
import { Text } from './Text.tsx';
import { SPACE, useColors } from './theme.ts';

const SCALLOP_WIDTH = 30;
const SCALLOP_DEPTH = 11;

/** The strip of starry sky at the top of a screen, with its scalloped edge. */
export function Awning({ children }: { children: ReactNode }): ReactNode {
  const { sky } = useColors();
  const { width } = useWindowDimensions();
  const count = Math.round(width / SCALLOP_WIDTH);
  const scallop = `a${SCALLOP_WIDTH / 2} ${SCALLOP_DEPTH} 0 0 0 ${SCALLOP_WIDTH} 0`;
  return (
    <View style={styles.whole}>
      <View style={[styles.sky, { backgroundColor: sky }]}>
        <Starfield />
        {children}
      </View>
      <Svg
        width="100%"
        height={SCALLOP_DEPTH}
        viewBox={`0 0 ${count * SCALLOP_WIDTH} ${SCALLOP_DEPTH}`}
        preserveAspectRatio="none"
        style={styles.edge}
      >
        <Path d={`M0 0${scallop.repeat(count)}z`} fill={sky} />
      </Svg>
    </View>
  );
}

export function TitleAwning({ title, onBack }: { title: string; onBack?: () => void }): ReactNode {
  const words = useWords();
  return (
    <Awning>
      <Row>
        {onBack && (
          <RoundButton icon="back" tone="sky" label={words('common.back')} onPress={onBack} />
        )}
        <Text role="heading" kind="title" color="onSky">
          {title}
        </Text>
      </Row>
    </Awning>
  );
}

const styles = StyleSheet.create({
  whole: { zIndex: 1 },
  sky: { paddingHorizontal: SPACE.large, paddingVertical: SPACE.medium, gap: SPACE.small },
  // It hangs over what scrolls beneath, and overlaps the sky a little so that no seam shows.
  edge: { position: 'absolute', bottom: 1 - SCALLOP_DEPTH },
});
