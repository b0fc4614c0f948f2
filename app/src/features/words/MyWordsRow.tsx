import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWords } from '../../i18n/useWords.ts';
import { useChildNavigation } from '../../navigation/routes.ts';
import { Icon } from '../../ui/Icon.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Picture } from '../../ui/Picture.tsx';
import { useMyWords } from './useMyWords.ts';

const PICTURES_SHOWN = 2;
const PICTURE_SIZE = 56;

/** The way from My Journey to the picture dictionary. */
export function MyWordsRow(): ReactNode {
  const words = useWords();
  const navigation = useChildNavigation();
  const myWords = useMyWords();
  return (
    <ListRow
      picture={
        <View style={styles.pictures}>
          {myWords.length === 0 && <Icon name="game" color="lampEdge" size={PICTURE_SIZE} />}
          {myWords.slice(-PICTURES_SHOWN).map(({ id, picture }) => (
            <Picture key={id} path={picture} style={styles.picture} />
          ))}
        </View>
      }
      title={words('myWords.title')}
      detail={words('myWords.count', { count: myWords.length })}
      onPress={() => navigation.navigate('MyWords')}
    />
  );
}

const styles = StyleSheet.create({
  pictures: { flexDirection: 'row' },
  picture: { width: PICTURE_SIZE, height: PICTURE_SIZE },
});
