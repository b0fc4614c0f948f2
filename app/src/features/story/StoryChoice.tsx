import type { MediaPath } from '@story/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CornerMark } from '../../ui/CornerMark.tsx';
import { CutOut } from '../../ui/CutOut.tsx';
import { Thumbnail } from '../../ui/Picture.tsx';
import { Text } from '../../ui/Text.tsx';
import { SPACE } from '../../ui/theme.ts';

interface StoryChoiceProps {
  role: 'checkbox' | 'radio';
  cover: MediaPath;
  title: string;
  isChosen: boolean;
  onPress: () => void;
}

export function StoryChoice({ cover, title, isChosen, ...rest }: StoryChoiceProps): ReactNode {
  return (
    <CutOut
      aria-checked={isChosen}
      tone={isChosen ? 'chosen' : 'paper'}
      faceStyle={styles.face}
      {...rest}
    >
      <Thumbnail path={cover} />
      <Text kind="label">{title}</Text>
      {isChosen && <CornerMark icon="check" tone="lamp" />}
    </CutOut>
  );
}

const styles = StyleSheet.create({
  face: { justifyContent: 'flex-start', gap: SPACE.medium, padding: SPACE.small },
});
