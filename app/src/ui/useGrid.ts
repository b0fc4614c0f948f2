import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE } from './theme.ts';

export const GRID_GAP = SPACE.large;

/** How cells fill the screen's width. Larger text gets wider cells. */
export function useGrid(narrowestCell: number): { columns: number; cellWidth: number } {
  const { width, fontScale } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const room = width - left - right - GRID_GAP;
  const columns = Math.max(Math.floor(room / (narrowestCell * fontScale + GRID_GAP)), 1);
  return { columns, cellWidth: Math.floor(room / columns - GRID_GAP) };
}
