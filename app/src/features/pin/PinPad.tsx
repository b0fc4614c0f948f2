import { PIN_LENGTH } from '@story/core';
import { range } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWords } from '../../i18n/useWords.ts';
import { CutOut } from '../../ui/CutOut.tsx';
import { Icon } from '../../ui/Icon.tsx';
import { Row } from '../../ui/Screen.tsx';
import { Text } from '../../ui/Text.tsx';
import { RADIUS, SPACE, useColors } from '../../ui/theme.ts';
import { useScreenShape } from '../../ui/useScreenShape.ts';

interface PinPadProps {
  isLocked?: boolean;
  onEntered: (digits: string) => void;
}

const DIGITS = ['1', '2', '3', '4', '5', '6', '7', '8', '9', '0'];
const KEY_WIDTH = 78;
const KEY_GAP = SPACE.medium;

/** The app's own keys, so that no keyboard learns or suggests the PIN. */
export function PinPad({ isLocked, onEntered }: PinPadProps): ReactNode {
  const words = useWords();
  const [digits, setDigits] = useState('');
  const columns = useScreenShape().isFlat ? 6 : 3;

  function type(digit: string): void {
    const isWhole = digits.length + 1 === PIN_LENGTH;
    setDigits(isWhole ? '' : digits + digit);
    if (isWhole) onEntered(digits + digit);
  }

  return (
    <View style={[styles.pad, isLocked && styles.locked]}>
      <Dots count={digits.length} />
      <View style={[styles.keys, { width: columns * KEY_WIDTH + (columns - 1) * KEY_GAP }]}>
        {DIGITS.map((digit) => (
          <CutOut
            key={digit}
            aria-label={digit}
            disabled={isLocked}
            faceStyle={styles.key}
            onPress={() => type(digit)}
          >
            <Text kind="display" allowFontScaling={false}>
              {digit}
            </Text>
          </CutOut>
        ))}
        <CutOut
          aria-label={words('pin.erase')}
          faceStyle={styles.key}
          onPress={() => setDigits(digits.slice(0, -1))}
        >
          <Icon name="erase" color="softInk" size={28} />
        </CutOut>
      </View>
    </View>
  );
}

function Dots({ count }: { count: number }): ReactNode {
  const words = useWords();
  const { ink } = useColors();
  return (
    <Row accessible aria-label={words('pin.typed', { typed: count, length: PIN_LENGTH })}>
      {range(PIN_LENGTH).map((place) => (
        <View
          key={place}
          style={[styles.dot, { borderColor: ink }, place < count && { backgroundColor: ink }]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  pad: { alignItems: 'center', gap: SPACE.wide },
  locked: { opacity: 0.4 },
  dot: { width: 20, height: 20, borderWidth: 2, borderRadius: RADIUS.round },
  keys: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: KEY_GAP,
  },
  key: { width: KEY_WIDTH, height: 56 },
});
