/** The choices that layouts and widgets share. */
import { COLOR_MODES, HUES, type Layout } from '@/domain/model/layout';
import type { Locale } from '@/locales/locale';
import { createColors } from '@/ui/theme/theme';

import { ColorDot } from '../form/ColorFields';

export function HueDot({ hue }: Pick<Layout, 'hue'>) {
  return <ColorDot color={createColors(hue, false).solid} />;
}

export function createHueOptions({ t }: Locale) {
  return {
    values: HUES,
    getLabel: (hue: Layout['hue']) => t(`layouts.hues.${hue}`),
    renderLeading: (hue: Layout['hue']) => <HueDot hue={hue} />,
  };
}

export function createColorModeOptions({ t }: Locale) {
  return {
    values: COLOR_MODES,
    getLabel: (mode: Layout['colorMode']) => t(`layouts.colorModes.${mode}`),
  };
}
