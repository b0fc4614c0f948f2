import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CutOut } from './CutOut.tsx';
import { Icon, type IconName } from './Icon.tsx';
import { Text } from './Text.tsx';
import { SPACE } from './theme.ts';

interface ListRowProps {
  picture: ReactNode;
  title: string;
  detail?: string;
  icon?: IconName;
  onPress: () => void;
}

/** A row that leads to another screen. */
export function ListRow({
  picture,
  title,
  detail,
  icon = 'more',
  onPress,
}: ListRowProps): ReactNode {
  return (
    <CutOut faceStyle={styles.face} onPress={onPress}>
      {picture}
      <View style={styles.texts}>
        <Text kind="label">{title}</Text>
        {detail !== undefined && (
          <Text kind="caption" color="softInk">
            {detail}
          </Text>
        )}
      </View>
      <Icon name={icon} color="softInk" size={20} />
    </CutOut>
  );
}

const styles = StyleSheet.create({
  face: { gap: SPACE.medium, paddingHorizontal: SPACE.medium, paddingVertical: SPACE.small },
  texts: { flex: 1 },
});
