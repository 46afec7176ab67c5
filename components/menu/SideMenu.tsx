import type { ReactNode } from 'react';
import { Drawer, useDrawerProgress } from 'react-native-drawer-layout';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { IsoMonth } from '@/domain/model/dates';
import { useLocale } from '@/locales/LocaleContext';
import { useBackButton } from '@/ui/Sheet/useBackButton';
import { RADIUS } from '@/ui/theme/theme';
import { useTheme } from '@/ui/theme/ThemeProvider';

import { MenuEntries } from './MenuEntries';

const MENU_WIDTH = 272;

function SlidingContent({ children }: { children: ReactNode }) {
  const { colors } = useTheme();
  const progress = useDrawerProgress();
  const style = useAnimatedStyle(() => ({ borderRadius: progress.get() * RADIUS.sheet }));
  return (
    <Animated.View
      style={[
        { flex: 1, margin: -2, borderWidth: 2, borderColor: colors.border, overflow: 'hidden' },
        style,
      ]}
    >
      {children}
    </Animated.View>
  );
}

interface Props {
  /** The month that the month-based entries open. */
  month: IsoMonth;
  isOpen: boolean;
  onOpenChange: (isOpen: boolean) => void;
  children: ReactNode;
}

/** A menu behind the content, which slides aside and rounds its corners. */
export function SideMenu({ month, isOpen, onOpenChange, children }: Props) {
  const { t } = useLocale();
  const { colors } = useTheme();
  const closeMenu = () => onOpenChange(false);
  useBackButton(isOpen ? closeMenu : undefined);
  return (
    <Drawer
      open={isOpen}
      onOpen={() => onOpenChange(true)}
      onClose={closeMenu}
      drawerType="back"
      // While the menu is closed, a horizontal swipe changes the month.
      swipeEnabled={isOpen}
      style={{ backgroundColor: colors.sheet }}
      drawerStyle={{ width: MENU_WIDTH, backgroundColor: colors.sheet }}
      overlayStyle={{ backgroundColor: 'transparent' }}
      overlayAccessibilityLabel={t('menu.close')}
      renderDrawerContent={() => (
        <MenuEntries month={month} isVisible={isOpen} onNavigate={closeMenu} />
      )}
    >
      <SlidingContent>{children}</SlidingContent>
    </Drawer>
  );
}
