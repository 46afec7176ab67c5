import { useState } from 'react';
import { View } from 'react-native';

import { useLocale } from '@/locales/LocaleContext';
import { Button } from '@/ui/Button';
import { Chip, ChipRow } from '@/ui/Chip';
import { ColorPicker } from '@/ui/ColorPicker';
import { FieldFrame } from '@/ui/FieldFrame';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { COLOR_PAIRS, SWATCH_NAMES } from '@/ui/theme/swatches';
import { ensureReadableColor, RADIUS, TOUCH_SIZE } from '@/ui/theme/theme';
import { useTheme } from '@/ui/theme/ThemeProvider';
import { Touchable } from '@/ui/Touchable';

import { useFieldValue, useSetFieldValues } from './useField';

const COLOR_ROLES = ['backgroundColor', 'textColor'] as const;
type ColorRole = (typeof COLOR_ROLES)[number];

export function ColorDot({ color }: { color: string }) {
  const { colors } = useTheme();
  return (
    <View
      style={{
        width: 18,
        height: 18,
        borderRadius: RADIUS.pill,
        borderWidth: 1,
        borderColor: colors.outline,
        backgroundColor: color,
      }}
    />
  );
}

/** Edits `backgroundColor` and `textColor` below `prefix`: as a ready pair, or each freely. */
export function ColorFields({ prefix = '' }: { prefix?: string }) {
  const { t } = useLocale();
  const { colors } = useTheme();
  const setFieldValues = useSetFieldValues();
  const [editedRole, setEditedRole] = useState<ColorRole>();
  const current = {
    backgroundColor: useFieldValue<string>(`${prefix}backgroundColor`) ?? colors.card,
    textColor: useFieldValue<string>(`${prefix}textColor`) ?? colors.text,
  };
  const closePicker = () => setEditedRole(undefined);

  function setColors({ backgroundColor, textColor }: typeof current) {
    setFieldValues({
      [`${prefix}backgroundColor`]: backgroundColor,
      [`${prefix}textColor`]: textColor,
    });
  }

  function setEditedColor(color: string) {
    if (editedRole === 'textColor') setColors({ ...current, textColor: color });
    else
      setColors({
        backgroundColor: color,
        textColor: ensureReadableColor(current.textColor, color),
      });
  }

  return (
    <FieldFrame label={t('colors.title')}>
      <ChipRow>
        {SWATCH_NAMES.map((name) => {
          const pair = COLOR_PAIRS[name];
          const isSelected = pair.backgroundColor === current.backgroundColor;
          return (
            <Touchable
              key={name}
              role="radio"
              aria-label={t(`colors.names.${name}`)}
              aria-checked={isSelected}
              onPress={() => setColors(pair)}
              style={{
                flexBasis: '17%',
                flexGrow: 1,
                height: TOUCH_SIZE,
                justifyContent: 'center',
                borderRadius: RADIUS.chip,
                borderWidth: isSelected ? 3 : 0,
                borderColor: colors.text,
                backgroundColor: pair.backgroundColor,
              }}
            >
              <Text variant="label" align="center" style={{ color: pair.textColor }}>
                Aa
              </Text>
            </Touchable>
          );
        })}
      </ChipRow>
      <ChipRow>
        {COLOR_ROLES.map((role) => (
          <Chip
            key={role}
            label={t(`colors.${role}`)}
            leading={<ColorDot color={current[role]} />}
            onPress={() => setEditedRole(role)}
          />
        ))}
      </ChipRow>
      {editedRole && (
        <Sheet title={t(`colors.${editedRole}`)} onClose={closePicker}>
          <ColorPicker color={current[editedRole]} onChange={setEditedColor} />
          <Button label={t('common.done')} onPress={closePicker} />
        </Sheet>
      )}
    </FieldFrame>
  );
}
