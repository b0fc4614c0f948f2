import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useWords } from '../../i18n/useWords.ts';
import { Button, LinkButton } from '../../ui/Button.tsx';
import { Row } from '../../ui/Screen.tsx';
import { Sheet } from '../../ui/Sheet.tsx';
import { Text } from '../../ui/Text.tsx';

type LegalDocument = 'privacy' | 'terms' | 'credits';

/** Each opens its text inside the app. */
export function LegalLinks({ documents }: { documents: LegalDocument[] }): ReactNode {
  const words = useWords();
  const [open, setOpen] = useState<LegalDocument | null>(null);
  return (
    <Row style={styles.links}>
      {documents.map((name) => (
        <LinkButton key={name} label={words(`legal.${name}`)} onPress={() => setOpen(name)} />
      ))}
      {open && (
        <Sheet title={words(`legal.${open}`)} onClose={() => setOpen(null)}>
          {words(`legal.${open}Text`)
            .split('\n')
            .map((paragraph) => (
              <Text key={paragraph}>{paragraph}</Text>
            ))}
          <Button label={words('common.close')} onPress={() => setOpen(null)} />
        </Sheet>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  links: { flexWrap: 'wrap', justifyContent: 'center', rowGap: 0 },
});
