import { useDataStore } from '@/context/AppContext';
import { useAppNavigation } from '@/context/navigation';
import { useSettings } from '@/context/selectors';
import { useLocale } from '@/locales/LocaleContext';
import { IconButton } from '@/ui/IconButton';
import { ListRow } from '@/ui/ListRow';
import { Row, Stack } from '@/ui/Stack';

import { UnreadableRowNotice } from '../backup/UnreadableRowNotice';

export function ProfileList() {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const { activeProfileId } = useSettings();
  const { profiles, unreadableRows, changeSettings } = useDataStore((state) => state);

  function selectProfile(profileId: string) {
    if (profileId === activeProfileId) navigation.goBack();
    else changeSettings({ activeProfileId: profileId });
  }

  return (
    <>
      {Object.values(profiles).map(({ id, name }) => (
        <Row key={id} gap={0}>
          <Stack grows>
            <ListRow
              icon="account_circle"
              title={name}
              isSelected={id === activeProfileId}
              onPress={() => selectProfile(id)}
            />
          </Stack>
          <IconButton
            icon="edit"
            label={t('common.edit', { name })}
            onPress={() => navigation.navigate('ProfileEditor', { profileId: id })}
          />
        </Row>
      ))}
      {unreadableRows.map((row) => (
        <UnreadableRowNotice key={row.storageKey} row={row} />
      ))}
    </>
  );
}
