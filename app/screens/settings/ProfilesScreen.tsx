import { Page } from '@/components/page/Page';
import { ProfileList } from '@/components/profiles/ProfileList';
import type { ScreenProps } from '@/context/navigation';
import { useLocale } from '@/locales/LocaleContext';
import { Button } from '@/ui/Button';

export function ProfilesScreen({ navigation }: ScreenProps<'Profiles'>) {
  const { t } = useLocale();
  return (
    <Page
      title={t('profiles.title')}
      helpTopic="profiles"
      footer={
        <Button
          icon="add"
          label={t('profiles.add')}
          onPress={() => navigation.navigate('ProfileSetup')}
        />
      }
    >
      <ProfileList />
    </Page>
  );
}
