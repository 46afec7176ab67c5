import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { useLocale } from '@/locales/LocaleContext';

import { FieldFrame, type FieldFrameProps } from '../FieldFrame';
import { Row } from '../Stack';
import { Text } from '../Text';
import { RADIUS } from '../theme/theme';
import { useTheme } from '../theme/ThemeProvider';

export interface TextFieldProps
  extends
    FieldFrameProps,
    Pick<
      TextInputProps,
      | 'value'
      | 'onChangeText'
      | 'placeholder'
      | 'keyboardType'
      | 'autoCapitalize'
      | 'autoCorrect'
      | 'selectTextOnFocus'
    > {
  label: string;
  unit?: string;
  /** Sits inside the field, at its end. */
  trailing?: ReactNode;
  onBlur?: () => void;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  accessory,
  grows,
  unit,
  trailing,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { t } = useLocale();
  const { colors, typography, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const restingBorderColor = isFocused ? colors.accent : colors.outline;
  return (
    <FieldFrame label={label} hint={hint} error={error} accessory={accessory} grows={grows}>
      <Row
        gap={0}
        style={{
          borderWidth: 1,
          borderRadius: RADIUS.field,
          borderColor: error ? colors.negative : restingBorderColor,
          backgroundColor: colors.sheet,
        }}
      >
        <TextInput
          {...inputProps}
          aria-label={label}
          returnKeyType="done"
          inputAccessoryViewButtonLabel={t('common.done')}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          placeholderTextColor={colors.accent}
          cursorColor={colors.accent}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur?.();
          }}
          // iOS shifts a single line of input downward when it has a line height.
          style={{
            ...typography.body,
            lineHeight: undefined,
            flex: 1,
            minWidth: 0,
            minHeight: 46,
            paddingHorizontal: 12,
            color: colors.text,
            outlineWidth: 0,
            outlineStyle: 'solid',
          }}
        />
        {!!unit && (
          <Text tone="accent" style={{ marginRight: 12 }}>
            {unit}
          </Text>
        )}
        {trailing}
      </Row>
    </FieldFrame>
  );
}
