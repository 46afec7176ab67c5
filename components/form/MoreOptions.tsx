import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';

import { useLocale } from '@/locales/LocaleContext';
import { Disclosure } from '@/ui/Disclosure';

interface Props {
  label?: string;
  /** The fields outside. An error in any other field opens the options. */
  outsideFields: readonly string[];
  children: ReactNode;
}

export function MoreOptions({ label, outsideFields, children }: Props) {
  const { t } = useLocale();
  const { errors } = useFormState();
  return (
    <Disclosure
      label={label ?? t('common.moreOptions')}
      requiresOpen={Object.keys(errors).some((name) => !outsideFields.includes(name))}
    >
      {children}
    </Disclosure>
  );
}
