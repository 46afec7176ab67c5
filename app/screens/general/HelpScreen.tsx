import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';

import { Page } from '@/components/page/Page';
import type { ScreenProps } from '@/context/navigation';
import { searchHelp } from '@/locales/help';
import { useLocale } from '@/locales/LocaleContext';
import { EmptyState } from '@/ui/EmptyState';
import { ListRow } from '@/ui/ListRow';
import { Stack } from '@/ui/Stack';
import { TextField } from '@/ui/TextField';
import { SPACE } from '@/ui/theme/theme';

export function HelpScreen({ navigation }: ScreenProps<'Help'>) {
  const { t, language } = useLocale();
  const [query, setQuery] = useState('');
  return (
    <Page scrolls={false} title={t('help.title')}>
      <Stack style={{ paddingHorizontal: SPACE.screen, paddingBottom: SPACE.gap }}>
        <TextField
          label={t('help.search')}
          placeholder={t('help.searchExample')}
          autoCapitalize="none"
          value={query}
          onChangeText={setQuery}
        />
      </Stack>
      <FlashList
        data={searchHelp(language, query)}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ paddingHorizontal: SPACE.screen }}
        ListEmptyComponent={
          <EmptyState
            icon="search_off"
            title={t('help.emptyTitle')}
            message={t('help.emptyMessage')}
            action={{ label: t('help.showAll'), onPress: () => setQuery('') }}
          />
        }
        renderItem={({ item: { topic, title } }) => (
          <Stack style={{ paddingBottom: SPACE.gap }}>
            <ListRow title={title} onPress={() => navigation.navigate('HelpPage', { topic })} />
          </Stack>
        )}
      />
    </Page>
  );
}
