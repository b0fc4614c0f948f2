import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { CutOut, TONES, type CutOutProps } from './CutOut.tsx';
import { Icon, type IconName } from './Icon.tsx';
import { Text } from './Text.tsx';
import { RADIUS, SMALLEST_TARGET, SPACE, useColors } from './theme.ts';

interface ButtonProps extends CutOutProps {
  label: string;
  icon?: IconName;
  isBusy?: boolean;
}

export function Button({ label, icon, isBusy, tone = 'paper', ...rest }: ButtonProps): ReactNode {
  const colors = useColors();
  const { ink } = TONES[tone];
  return (
    <CutOut tone={tone} aria-busy={isBusy} disabled={isBusy} faceStyle={styles.face} {...rest}>
      {isBusy ? (
        <ActivityIndicator color={colors[ink]} />
      ) : (
        icon && <Icon name={icon} color={ink} />
      )}
      <Text kind="label" color={ink} centered>
        {label}
      </Text>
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

const styles = StyleSheet.create({
  face: {
    minHeight: 56,
    gap: SPACE.small,
    paddingHorizontal: SPACE.large,
    paddingVertical: SPACE.small,
  },
});
