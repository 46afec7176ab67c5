import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetModalProvider,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { createContext, type ReactNode, use, useEffect, useRef, useState } from 'react';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLocale } from '@/locales/LocaleContext';

import { IconButton } from '../IconButton';
import { Row } from '../Stack';
import { Text } from '../Text';
import { RADIUS, SPACE } from '../theme/theme';
import { useTheme } from '../theme/ThemeProvider';
import { dismissToast } from '../Toast';
import { Underlay } from '../Underlay';
import { useBackButton } from './useBackButton';

const MAX_HEIGHT_SHARE = 0.85;

interface Props {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

const SetIsSheetOpenContext = createContext<(isOpen: boolean) => void>(() => undefined);

/** Hosts the sheets, and hides what lies behind an open one from screen readers. */
export function SheetProvider({ children }: { children: ReactNode }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <SetIsSheetOpenContext value={setIsSheetOpen}>
      <BottomSheetModalProvider>
        <Underlay isCovered={isSheetOpen}>{children}</Underlay>
      </BottomSheetModalProvider>
    </SetIsSheetOpenContext>
  );
}

/** The library's own background and handle announce themselves in English. */
function Background({ style }: BottomSheetBackgroundProps) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        style,
        {
          borderTopLeftRadius: RADIUS.sheet,
          borderTopRightRadius: RADIUS.sheet,
          backgroundColor: colors.sheet,
        },
      ]}
    />
  );
}

function Handle() {
  const { colors } = useTheme();
  return (
    <View
      style={{
        alignSelf: 'center',
        width: 32,
        height: 4,
        margin: SPACE.gap,
        borderRadius: RADIUS.pill,
        backgroundColor: colors.outline,
      }}
    />
  );
}

function Backdrop(props: BottomSheetBackdropProps) {
  const { t } = useLocale();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t('common.cancel')}
      accessibilityHint={t('common.close')}
    />
  );
}

/** A bottom sheet that is open while it is mounted. Its children render outside the screen's contexts. */
export function Sheet({ title, onClose, children }: Props) {
  const { t } = useLocale();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const sheetRef = useRef<BottomSheetModal>(null);
  const setIsSheetOpen = use(SetIsSheetOpenContext);
  useBackButton(onClose);
  useEffect(() => {
    Keyboard.dismiss();
    dismissToast();
    sheetRef.current?.present();
    setIsSheetOpen(true);
    return () => setIsSheetOpen(false);
  }, [setIsSheetOpen]);

  return (
    <BottomSheetModal
      ref={sheetRef}
      accessible={false}
      onDismiss={onClose}
      maxDynamicContentSize={height * MAX_HEIGHT_SHARE}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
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
