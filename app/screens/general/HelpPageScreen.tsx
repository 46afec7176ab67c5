import { Page } from '@/components/page/Page';
import type { ScreenProps } from '@/context/navigation';
import { getHelpPage } from '@/locales/help';
import { useLocale } from '@/locales/LocaleContext';
import { MarkdownText } from '@/ui/MarkdownText';

export function HelpPageScreen({ route }: ScreenProps<'HelpPage'>) {
  const { title, body } = getHelpPage(useLocale().language, route.params.topic);
  return (
    <Page isModal title={title}>
      <MarkdownText source={body} />
    </Page>
  );
}
