import Picker, { HueSlider, Panel1 } from 'reanimated-color-picker';

import { useLocale } from '@/locales/LocaleContext';

import { RADIUS, SPACE, TOUCH_SIZE } from '../theme/theme';

interface Props {
  /** `#rrggbb`. */
  color: string;
  onChange: (color: string) => void;
}

export function ColorPicker({ color, onChange }: Props) {
  const { t } = useLocale();
  return (
    <Picker
      value={color}
      boundedThumb
      sliderThickness={TOUCH_SIZE}
      onCompleteJS={({ hex }) => onChange(hex.slice(0, 7))}
      style={{ gap: SPACE.inset }}
    >
      <Panel1
        accessibilityLabel={t('colors.shade')}
        style={{ height: 180, borderRadius: RADIUS.field }}
      />
      <HueSlider accessibilityLabel={t('colors.hue')} style={{ borderRadius: RADIUS.card }} />
    </Picker>
  );
}
