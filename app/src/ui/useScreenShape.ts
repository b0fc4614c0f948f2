import { useWindowDimensions } from 'react-native';

const LEAST_ROOMY_HEIGHT = 600;

interface ScreenShape {
  width: number;
  height: number;
  isSideways: boolean;
  /** A small phone, or any phone on its side. */
  isShort: boolean;
  /** A phone on its side, where things go beside each other and not below. */
  isFlat: boolean;
}

export function useScreenShape(): ScreenShape {
  const { width, height } = useWindowDimensions();
  const isSideways = width > height;
  const isShort = height < LEAST_ROOMY_HEIGHT;
  return { width, height, isSideways, isShort, isFlat: isSideways && isShort };
}
