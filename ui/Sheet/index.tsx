import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { type ReactNode, useEffect, useRef } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLocale } from '@/locales/LocaleContext';

import { IconButton } from '../IconButton';
import { Row } from '../Stack';
import { Text } from '../Text';
import { RADIUS, SPACE } from '../theme/theme';
import { useTheme } from '../theme/ThemeProvider';
import { useBackButton } from './useBackButton';

const MAX_HEIGHT_SHARE = 0.85;

interface Props {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

function Backdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} accessible={false} />
  );
}

/** A bottom sheet that is open while it is mounted. Its children render outside the screen's contexts. */
export function Sheet({ title, onClose, children }: Props) {
  const { t } = useLocale();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const sheetRef = useRef<BottomSheetModal>(null);
  useBackButton(onClose);
  useEffect(() => {
    Keyboard.dismiss();
    sheetRef.current?.present();
  }, []);

  return (
    <BottomSheetModal
      ref={sheetRef}
      accessible={false}
      onDismiss={onClose}
      maxDynamicContentSize={height * MAX_HEIGHT_SHARE}
      backdropComponent={Backdrop}
      backgroundStyle={{ borderRadius: RADIUS.sheet, backgroundColor: colors.sheet }}
      handleIndicatorStyle={{ backgroundColor: colors.outline }}
    >
      <BottomSheetScrollView
        contentContainerStyle={{
          gap: SPACE.gap,
          paddingHorizontal: SPACE.screen,
          paddingBottom: insets.bottom + SPACE.screen,
        }}
      >
        <Row style={{ marginRight: -SPACE.gap }}>
          <Text grows role="heading" variant="title">
            {title}
          </Text>
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        </Row>
        {children}
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}
