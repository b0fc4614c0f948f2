import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useWords } from '../i18n/useWords.ts';
import { RoundButton } from './Button.tsx';
import { Row } from './Screen.tsx';
import { Text } from './Text.tsx';

interface StepperProps<Value> {
  /** What is being chosen, for screen readers. */
  name: string;
  values: Value[];
  value: Value;
  describe: (value: Value) => string;
  onChange: (value: Value) => void;
}

/** Walks up and down a list of values. */
export function Stepper<Value>({
  name,
  values,
  value,
  describe,
  onChange,
}: StepperProps<Value>): ReactNode {
  const words = useWords();

  function button(by: 1 | -1): ReactNode {
    const next = values[values.indexOf(value) + by];
    return (
      <RoundButton
        icon={by === 1 ? 'more' : 'less'}
        label={words(by === 1 ? 'common.stepUp' : 'common.stepDown', { name })}
        disabled={next === undefined}
        style={next === undefined && styles.atEnd}
        onPress={() => next !== undefined && onChange(next)}
      />
    );
  }

  return (
    <Row>
      {button(-1)}
      <Text aria-live="polite" kind="title" centered style={styles.value}>
        {describe(value)}
      </Text>
      {button(1)}
    </Row>
  );
}

const styles = StyleSheet.create({ value: { flex: 1 }, atEnd: { opacity: 0.4 } });
