import { Baloo2_500Medium } from '@expo-google-fonts/baloo-2/500Medium';
import { Baloo2_700Bold } from '@expo-google-fonts/baloo-2/700Bold';
import { BalooTamma2_500Medium } from '@expo-google-fonts/baloo-tamma-2/500Medium';
import { BalooTamma2_700Bold } from '@expo-google-fonts/baloo-tamma-2/700Bold';
import { BalooThambi2_500Medium } from '@expo-google-fonts/baloo-thambi-2/500Medium';
import { BalooThambi2_700Bold } from '@expo-google-fonts/baloo-thambi-2/700Bold';

export const FONT_FILES = {
  Baloo2_500Medium,
  Baloo2_700Bold,
  BalooTamma2_500Medium,
  BalooTamma2_700Bold,
  BalooThambi2_500Medium,
  BalooThambi2_700Bold,
};
