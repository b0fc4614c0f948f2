import { useFocusEffect } from '@react-navigation/native';
import { BEDTIME_VOLUME } from '@story/core';
import { useCallback } from 'react';
import { useFamily } from '../data/contexts.ts';

/** Lowers the voice at bedtime, from when this screen comes to the front. */
export function useHush(isBedtime: boolean): void {
  const { narrator } = useFamily();
  useFocusEffect(
    useCallback(() => narrator.setLoudness(isBedtime ? BEDTIME_VOLUME : 1), [narrator, isBedtime]),
  );
}
