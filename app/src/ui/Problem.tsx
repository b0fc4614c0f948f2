import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Text } from './Text.tsx';

/** What went wrong, shown in place and told to a screen reader. */
export function Problem({ message }: { message: string | undefined }): ReactNode {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <Text role="alert" kind="smallLabel" color="wrong">
      {message}
    </Text>
  );
}
