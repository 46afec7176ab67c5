import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useAppNavigation } from '@/context/navigation';
import { useLocale } from '@/locales/LocaleContext';
import { useAskQuestion } from '@/ui/Dialog';

/** Returns a function that resolves true when the user agrees to drop unsaved edits. */
export function useConfirmDiscard(): () => Promise<boolean | undefined> {
  const { t } = useLocale();
  const askQuestion = useAskQuestion();
  return () =>
    askQuestion({
      title: t('common.discardTitle'),
      message: t('common.discardMessage'),
      answers: [{ label: t('common.discard'), value: true, isDestructive: true }],
      cancelLabel: t('common.keepEditing'),
    });
}

/** Asks before unsaved edits are dropped. Returns a function that leaves the screen without asking. */
export function useDiscardGuard(hasUnsavedEdits: boolean): () => void {
  const navigation = useAppNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isLeavingAllowed = useRef(false);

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
