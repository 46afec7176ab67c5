// Each weight is imported from its own path, so that only these files are bundled.
import { BricolageGrotesque_700Bold } from '@expo-google-fonts/bricolage-grotesque/700Bold';
import { JetBrainsMono_500Medium } from '@expo-google-fonts/jetbrains-mono/500Medium';
import { JetBrainsMono_700Bold } from '@expo-google-fonts/jetbrains-mono/700Bold';
import { Jost_400Regular } from '@expo-google-fonts/jost/400Regular';
import { Jost_600SemiBold } from '@expo-google-fonts/jost/600SemiBold';
import { Jost_800ExtraBold } from '@expo-google-fonts/jost/800ExtraBold';
import { MaterialSymbolsRounded_400Regular } from '@expo-google-fonts/material-symbols-rounded/400Regular';

export const FONT_ASSETS = {
  BricolageGrotesque_700Bold,
  JetBrainsMono_500Medium,
  JetBrainsMono_700Bold,
  Jost_400Regular,
  Jost_600SemiBold,
  Jost_800ExtraBold,
  MaterialSymbolsRounded_400Regular,
};
