import { useAppNavigation } from '@/context/navigation';
import type { HelpTopic } from '@/locales/help';
import { useLocale } from '@/locales/LocaleContext';
import { IconButton } from '@/ui/IconButton';

export function HelpButton({ topic, subject }: { topic: HelpTopic; subject: string }) {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  return (
    <IconButton
      icon="help"
      iconSize={20}
      label={t('help.about', { subject })}
      onPress={() => navigation.navigate('HelpPage', { topic })}
    />
  );
}
