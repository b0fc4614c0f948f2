import type { Language } from '@story/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CornerMark } from './CornerMark.tsx';
import { CutOut } from './CutOut.tsx';
import { Field, type FieldProps } from './Field.tsx';
import { Text } from './Text.tsx';
import { SPACE } from './theme.ts';

interface ChipProps {
  label: string;
  isChosen: boolean;
  onPress: () => void;
  language?: Language;
  picture?: ReactNode;
}

/** One choice among several. */
export function Chip({ label, isChosen, onPress, language, picture }: ChipProps): ReactNode {
  return (
    <CutOut
      role="radio"
      aria-checked={isChosen}
      {...(language && { accessibilityLanguage: language })}
      tone={isChosen ? 'chosen' : 'paper'}
      faceStyle={styles.face}
      onPress={onPress}
    >
      {picture}
      <Text kind="smallLabel">{label}</Text>
      {isChosen && <CornerMark icon="check" tone="lamp" size={12} />}
    </CutOut>
  );
}

/** A form's field of choices, which wrap onto as many rows as they need. */
export function ChipGroup({ label, problem, children }: FieldProps): ReactNode {
  return (
    <Field label={label} problem={problem}>
      <View role="radiogroup" aria-label={label} style={styles.group}>
        {children}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  face: { gap: SPACE.tiny, paddingHorizontal: SPACE.medium },
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.small },
});
