import type { ReactNode } from 'react';
import { StyleSheet, Switch, TextInput, View, type TextInputProps } from 'react-native';
import { Icon, type IconName } from './Icon.tsx';
import { Problem } from './Problem.tsx';
import { Row } from './Screen.tsx';
import { LARGEST_TEXT_SCALE, Text } from './Text.tsx';
import { RADIUS, SMALLEST_TARGET, SPACE, useColors } from './theme.ts';
import { typeStyle } from './typefaces.ts';

export interface FieldProps {
  label: string;
  problem?: string;
  children: ReactNode;
}

/** A form's label, its input, and what is wrong with it. */
export function Field({ label, problem, children }: FieldProps): ReactNode {
  return (
    <View style={styles.field}>
      <Text kind="label">{label}</Text>
      {children}
      <Problem message={problem} />
    </View>
  );
}

interface TextBoxProps extends TextInputProps {
  label: string;
  value: string;
  icon?: IconName;
}

export function TextBox({ label, icon, style, ...rest }: TextBoxProps): ReactNode {
  const colors = useColors();
  // A line height would push the text off centre in an iOS field, so the font's own is used.
  const { fontFamily, fontSize } = typeStyle('story', rest.value || (rest.placeholder ?? ''));
  return (
    <Row style={[styles.box, { backgroundColor: colors.card, borderColor: colors.softInk }]}>
      {icon && <Icon name={icon} color="softInk" />}
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
        placeholderTextColor={colors.softInk}
        style={[styles.input, { color: colors.ink, fontFamily, fontSize }, style]}
        {...rest}
      />
    </Row>
  );
}

interface ToggleProps {
  label: string;
  detail: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function Toggle({ label, detail, isOn, onChange }: ToggleProps): ReactNode {
  const colors = useColors();
  return (
    <Row style={styles.toggle}>
      <View style={styles.toggleTexts}>
        <Text kind="label">{label}</Text>
        <Text kind="caption" color="softInk">
          {detail}
        </Text>
      </View>
      <Switch
        aria-label={label}
        value={isOn}
        onValueChange={onChange}
        thumbColor={colors.onSky}
        trackColor={{ true: colors.secondInk, false: colors.softInk }}
        ios_backgroundColor={colors.softInk}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACE.small },
  box: { paddingLeft: SPACE.large, borderWidth: 1.5, borderRadius: RADIUS.medium },
  input: { flex: 1, minWidth: 0, minHeight: 52, paddingVertical: 0, paddingRight: SPACE.large },
  toggle: { minHeight: SMALLEST_TARGET },
  toggleTexts: { flex: 1 },
});
