import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { TitleAwning } from './Awning.tsx';
import { Column, Screen, Scroller } from './Screen.tsx';

/** A titled screen with one scrolling column, and a way back where there is one. */
export function Page({ title, children }: { title: string; children: ReactNode }): ReactNode {
  const navigation = useNavigation();
  return (
    <Screen>
      <TitleAwning
        title={title}
        onBack={navigation.canGoBack() ? () => navigation.goBack() : undefined}
      />
      <Scroller>
        <Column>{children}</Column>
      </Scroller>
    </Screen>
  );
}
