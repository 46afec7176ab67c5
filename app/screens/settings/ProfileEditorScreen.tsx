import { ProfileForm } from '@/components/profiles/ProfileForm';
import { useDataStore } from '@/context/AppContext';
import type { ScreenProps } from '@/context/navigation';

export function ProfileEditorScreen({ route }: ScreenProps<'ProfileEditor'>) {
  const profile = useDataStore((state) => state.profiles[route.params.profileId]);
  return profile && <ProfileForm profile={profile} />;
}
