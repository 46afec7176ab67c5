import { Image } from 'react-native';

import appIcon from '@/assets/icon.png';
import { useDataStore } from '@/context/AppContext';
import { useAppNavigation } from '@/context/navigation';
import { useLocale } from '@/locales/LocaleContext';
import { Button } from '@/ui/Button';
import { Header } from '@/ui/Header';
import { ListRow } from '@/ui/ListRow';
import { Screen } from '@/ui/Screen';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { RADIUS, SPACE } from '@/ui/theme/theme';

import { SaveFailureBanner } from '../backup/SaveFailureBanner';
import { ProfileList } from './ProfileList';

const BENEFITS = [
  { key: 'plan', icon: 'calendar_month' },
  { key: 'check', icon: 'fact_check' },
  { key: 'privacy', icon: 'lock' },
] as const;

/** The first screen while no profile is active. */
export function Welcome() {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const hasProfiles = useDataStore((state) => state.appState.profiles.length > 0);
  const footer = (
    <>
      <Button label={t('profiles.add')} onPress={() => navigation.navigate('ProfileSetup')} />
      <Button
        variant="text"
        label={t('backup.restore')}
        onPress={() => navigation.navigate('Backup')}
      />
    </>
  );
  return (
    <Screen header={<Header />} footer={footer}>
      <SaveFailureBanner />
      <Stack align="center" gap={SPACE.tiny} style={{ marginBottom: SPACE.screen }}>
        <Image
          source={appIcon}
          aria-hidden
          style={{ width: 88, height: 88, marginBottom: SPACE.gap, borderRadius: RADIUS.sheet }}
        />
        <Text role="heading" variant="headline">
          Schichtwert
        </Text>
        <Text tone="accent" align="center">
          {t('setup.tagline')}
        </Text>
      </Stack>
      <ProfileList />
      {!hasProfiles &&
        BENEFITS.map(({ key, icon }) => (
          <ListRow
            key={key}
            icon={icon}
            title={t(`setup.benefits.${key}`)}
            subtitle={t(`setup.benefitDetails.${key}`)}
          />
        ))}
    </Screen>
  );
}
