import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useWords } from '../i18n/useWords.ts';
import { CornerMark } from './CornerMark.tsx';
import { CutOut, TONES, type CutOutProps } from './CutOut.tsx';
import { Icon, type IconName } from './Icon.tsx';
import { Text } from './Text.tsx';
import { RADIUS, SMALLEST_TARGET, SPACE, useColors } from './theme.ts';
import { Touchable } from './Touchable.tsx';

interface ButtonProps extends CutOutProps {
  label: string;
  icon?: IconName;
  isBusy?: boolean;
  /** It leads to the paywall. */
  isLocked?: boolean;
}

export function Button(props: ButtonProps): ReactNode {
  const { label, icon, isBusy, isLocked, tone = 'paper', ...rest } = props;
  const words = useWords();
  const colors = useColors();
  const { ink } = TONES[tone];
  return (
    <CutOut
      tone={tone}
      aria-busy={isBusy}
      accessibilityHint={isLocked ? words('story.locked') : undefined}
      disabled={isBusy}
      faceStyle={styles.face}
      {...rest}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[ink]} />
      ) : (
        icon && <Icon name={icon} color={ink} />
      )}
      <Text kind="label" color={ink} centered>
        {label}
      </Text>
      {isLocked && <CornerMark icon="lock" tone="sky" />}
    </CutOut>
  );
}

interface RoundButtonProps extends CutOutProps {
  /** Read out by screen readers. */
  label: string;
  icon: IconName;
  size?: number;
}

export function RoundButton(props: RoundButtonProps): ReactNode {
  const { label, icon, size = SMALLEST_TARGET, tone = 'paper', ...rest } = props;
  return (
    <CutOut
      aria-label={label}
      tone={tone}
      radius={RADIUS.round}
      faceStyle={{ width: size, height: size, flexGrow: 0 }}
      {...rest}
    >
      <Icon name={icon} color={TONES[tone].ink} size={size / 2} />
    </CutOut>
  );
}

interface PlainButtonProps {
  label: string;
  disabled?: boolean;
  onPress: () => void;
}

/** An icon with no paper under it, for beside running text. */
export function QuietButton({
  label,
  icon,
  ...rest
}: PlainButtonProps & { icon: IconName }): ReactNode {
  return (
    <Touchable aria-label={label} style={styles.plain} {...rest}>
      <Icon name={icon} color="softInk" />
    </Touchable>
  );
}

/** Underlined words, for what a parent seldom needs. */
export function LinkButton({ label, ...rest }: PlainButtonProps): ReactNode {
  return (
    <Touchable style={styles.plain} {...rest}>
      <Text kind="smallLabel" color="secondInk" centered style={styles.link}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  plain: {
    minWidth: SMALLEST_TARGET,
    minHeight: SMALLEST_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  link: { textDecorationLine: 'underline' },
  face: {
    minHeight: 56,
    gap: SPACE.small,
    paddingHorizontal: SPACE.large,
    paddingVertical: SPACE.small,
  },
});
