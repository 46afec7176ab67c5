import { type ReactNode, useEffect } from 'react';

import { useAppNavigation } from '@/context/navigation';
import type { HelpTopic } from '@/locales/help';
import { useLocale } from '@/locales/LocaleContext';
import { Header } from '@/ui/Header';
import { IconButton } from '@/ui/IconButton';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { SPACE } from '@/ui/theme/theme';
import { dismissToast } from '@/ui/Toast';

import { SaveFailureBanner } from '../backup/SaveFailureBanner';
import { HelpButton } from '../help/HelpButton';

interface Props {
  title: string;
  helpTopic?: HelpTopic;
  /** Icon buttons for the header. */
  actions?: ReactNode;
  footer?: ReactNode;
  isModal?: boolean;
  scrolls?: boolean;
  onBack?: () => void;
  children: ReactNode;
}

/** A screen of the stack, with its title, its way back and its help page. */
export function Page({ title, helpTopic, actions, isModal, onBack, ...screenProps }: Props) {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  // A toast belongs to the screen on which it appeared.
  useEffect(dismissToast, []);
  const header = (
    <>
      <Header>
        <IconButton
          icon={isModal ? 'close' : 'arrow_back'}
          label={t(isModal ? 'common.close' : 'common.back')}
          onPress={onBack ?? (() => navigation.goBack())}
        />
        <Text
          grows
          role="heading"
          variant="title"
          numberOfLines={2}
          // The title is already large, and a long German word would break at full scale.
          maxFontSizeMultiplier={1.2}
          style={{ marginLeft: SPACE.tiny, marginVertical: SPACE.tiny }}
        >
          {title}
        </Text>
        {actions}
        {helpTopic && <HelpButton topic={helpTopic} subject={title} />}
      </Header>
      <SaveFailureBanner />
    </>
  );
  return <Screen header={header} {...screenProps} />;
}
