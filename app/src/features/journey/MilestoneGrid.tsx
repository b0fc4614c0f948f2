import {
  MILESTONES,
  type EarnedMilestone,
  type Milestone,
  type Spoken,
  type Totals,
} from '@story/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWords } from '../../i18n/useWords.ts';
import { art, Art } from '../../ui/Art.tsx';
import { CornerMark } from '../../ui/CornerMark.tsx';
import { ProgressBar } from '../../ui/ProgressBar.tsx';
import { Grid } from '../../ui/Section.tsx';
import { Text } from '../../ui/Text.tsx';
import { SPACE } from '../../ui/theme.ts';
import { Touchable } from '../../ui/Touchable.tsx';
import { useGrid } from '../../ui/useGrid.ts';
import { usePhrases } from '../../voice/usePhrases.ts';
import { useVoice } from '../../voice/useVoice.ts';

// Wide enough for the longest Tamil and German badge names to break between words.
const NARROWEST_CELL = 140;
const BADGE_SIZE = 104;

export function MilestoneGrid(props: { earned: EarnedMilestone[]; totals: Totals }): ReactNode {
  const voice = useVoice();
  return (
    <Grid>
      {MILESTONES.map((milestone) => (
        <Badge
          key={milestone.id}
          milestone={milestone}
          isEarned={props.earned.some(({ milestoneId }) => milestoneId === milestone.id)}
          reached={Math.min(props.totals[milestone.metric], milestone.threshold)}
          onSay={(name) => voice.say([name])}
        />
      ))}
    </Grid>
  );
}

interface BadgeProps {
  milestone: Milestone;
  isEarned: boolean;
  reached: number;
  onSay: (name: Spoken) => void;
}

function Badge({ milestone, isEarned, reached, onSay }: BadgeProps): ReactNode {
  const { id, metric, threshold } = milestone;
  const words = useWords();
  const name = usePhrases()(`milestone-${id}`);
  const { cellWidth } = useGrid(NARROWEST_CELL);
  const status = isEarned
    ? words('journey.earned')
    : words(`journey.${metric}`, { reached, threshold });
  return (
    <Touchable
      aria-label={name.text}
      aria-valuetext={status}
      style={[styles.badge, { width: cellWidth }]}
      onPress={() => onSay(name)}
    >
      <View>
        <View style={!isEarned && styles.locked}>
          <Art source={art.badges[id]} width={BADGE_SIZE} />
        </View>
        {!isEarned && <CornerMark icon="lock" tone="paper" size={16} />}
      </View>
      <Text kind="smallLabel" centered>
        {name.text}
      </Text>
      <Text kind="caption" color={isEarned ? 'right' : 'softInk'} centered>
        {status}
      </Text>
      {!isEarned && (
        <View style={styles.bar}>
          <ProgressBar share={reached / threshold} />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', paddingVertical: SPACE.tiny },
  locked: { opacity: 0.35 },
  bar: { width: BADGE_SIZE },
});
