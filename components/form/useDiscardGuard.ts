import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useAppNavigation } from '@/context/navigation';
import { useLocale } from '@/locales/LocaleContext';
import { useAskQuestion } from '@/ui/Dialog';

/** Asks before unsaved edits are dropped. Returns a function that leaves the screen without asking. */
export function useDiscardGuard(hasUnsavedEdits: boolean): () => void {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const askQuestion = useAskQuestion();
  const isLeavingAllowed = useRef(false);

  const confirmDiscard = () =>
    askQuestion({
      title: t('common.discardTitle'),
      message: t('common.discardMessage'),
      answers: [{ label: t('common.discard'), value: true, isDestructive: true }],
      cancelLabel: t('common.keepEditing'),
    });

  usePreventRemove(hasUnsavedEdits, ({ data }) => {
    if (isLeavingAllowed.current) navigation.dispatch(data.action);
    else
      void confirmDiscard().then((isConfirmed) => isConfirmed && navigation.dispatch(data.action));
  });

  return () => {
    isLeavingAllowed.current = true;
    if (navigation.isFocused()) navigation.goBack();
  };
}
