import { memo } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useLatestCallback from 'use-latest-callback';

import { useServices } from '@/context/AppContext';
import { useAppNavigation } from '@/context/navigation';
import { usePayrollSelection } from '@/context/selectors';
import type { IsoMonth } from '@/domain/model/dates';
import { useLocale } from '@/locales/LocaleContext';
import { ListRow } from '@/ui/ListRow';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { SPACE } from '@/ui/theme/theme';

const MENU_GROUPS = [
  {
    titleKey: 'menu.pay',
    entries: [
      { route: 'Calculation', icon: 'receipt_long', titleKey: 'statement.title' },
      { route: 'Rules', icon: 'percent', titleKey: 'rules.title' },
      { route: 'PaySettings', icon: 'euro', titleKey: 'settings.title' },
    ],
  },
  {
    titleKey: 'menu.accounts',
    entries: [
      { route: 'TimeAccount', icon: 'schedule', titleKey: 'accounts.timeAccount' },
      { route: 'OvertimeAccount', icon: 'more_time', titleKey: 'accounts.overtimeAccount' },
      { route: 'Vacation', icon: 'beach_access', titleKey: 'vacation.title' },
    ],
  },
  {
    titleKey: 'menu.planning',
    entries: [
      { route: 'Shifts', icon: 'work', titleKey: 'shifts.title' },
      { route: 'Rotation', icon: 'event_repeat', titleKey: 'rotation.plan' },
      { route: 'Templates', icon: 'bookmarks', titleKey: 'templates.title' },
      { route: 'Holidays', icon: 'star', titleKey: 'holidays.title' },
    ],
  },
  {
    titleKey: 'menu.sharing',
    entries: [
      { route: 'Reports', icon: 'table_chart', titleKey: 'reports.title' },
      { route: 'PrintMonth', icon: 'print', titleKey: 'print.title' },
      { route: 'Backup', icon: 'save', titleKey: 'backup.title' },
    ],
  },
  {
    titleKey: 'menu.app',
    entries: [
      { route: 'Layouts', icon: 'palette', titleKey: 'layouts.title' },
      { route: 'Widgets', icon: 'widgets', titleKey: 'widgets.title' },
      { route: 'Unlock', icon: 'lock_open', titleKey: 'trial.title' },
      { route: 'Help', icon: 'help', titleKey: 'help.title' },
    ],
  },
] as const;

type MenuRoute = (typeof MENU_GROUPS)[number]['entries'][number]['route'] | 'Profiles';

const MenuGroups = memo(function MenuGroups({ onOpen }: { onOpen: (route: MenuRoute) => void }) {
  const { t } = useLocale();
  const { widgetUpdater } = useServices();
  const profileName = usePayrollSelection(({ profile }) => profile.name);
  return (
    <>
      <ListRow
        icon="account_circle"
        title={profileName}
        subtitle={t('menu.switchProfile')}
        onPress={() => onOpen('Profiles')}
      />
      {MENU_GROUPS.map(({ titleKey, entries }) => (
        <Stack key={titleKey} gap={0}>
          <Text
            role="heading"
            variant="section"
            tone="accent"
            style={{ marginTop: SPACE.inset, marginLeft: SPACE.inset }}
          >
            {t(titleKey)}
          </Text>
          {entries
            .filter(({ route }) => route !== 'Widgets' || widgetUpdater)
            .map((entry) => (
              <ListRow
                key={entry.route}
                isPlain
                icon={entry.icon}
                title={t(entry.titleKey)}
                onPress={() => onOpen(entry.route)}
              />
            ))}
        </Stack>
      ))}
    </>
  );
});

interface Props {
  month: IsoMonth;
  isVisible: boolean;
  onNavigate: () => void;
}

export function MenuEntries({ month, isVisible, onNavigate }: Props) {
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const openRoute = useLatestCallback((route: MenuRoute) => {
    onNavigate();
    if (
      route === 'Calculation' ||
      route === 'Rotation' ||
      route === 'Reports' ||
      route === 'PrintMonth'
    )
      navigation.navigate(route, { month });
    else navigation.navigate(route);
  });
  return (
    <Stack grows testID="menu" aria-hidden={!isVisible} style={{ paddingTop: insets.top }}>
      <ScrollView
        contentContainerStyle={{ padding: SPACE.gap, paddingBottom: insets.bottom + SPACE.gap }}
      >
        <MenuGroups onOpen={openRoute} />
      </ScrollView>
    </Stack>
  );
}
