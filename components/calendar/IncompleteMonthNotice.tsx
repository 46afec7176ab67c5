import { useAppNavigation } from '@/context/navigation';
import { usePayroll } from '@/context/selectors';
import { setDayStatus } from '@/domain/edits/dayEdits';
import { fillMonthFromRotation } from '@/domain/edits/rotationEdits';
import { getDayOfMonth, type IsoMonth } from '@/domain/model/dates';
import { useLocale } from '@/locales/LocaleContext';
import type { ButtonAction } from '@/ui/Button';
import { Notice } from '@/ui/Notice';

import { type ProfileEdit, useProfileEdits } from '../page/useProfileEdits';

interface Props {
  month: IsoMonth;
  /** True when the month is shown because its allowances are paid in a later one. */
  isAllowanceSource?: boolean;
}

export function IncompleteMonthNotice({ month, isAllowanceSource }: Props) {
  const { t, formatMonth } = useLocale();
  const navigation = useAppNavigation();
  const payroll = usePayroll();
  const { tryEditProfile } = useProfileEdits();
  const { missingDates, hasStatus } = payroll.getMonthTime(month);
  const { rotation } = payroll.profile;
  const completeMonth = (edit: ProfileEdit) =>
    void tryEditProfile(edit, t('incomplete.completed', { month: formatMonth(month) }));

  const actions: ButtonAction[] = [
    rotation
      ? {
          label: t('incomplete.fill'),
          onPress: () => completeMonth(() => fillMonthFromRotation(payroll, rotation, month)),
        }
      : { label: t('rotation.plan'), onPress: () => navigation.navigate('Rotation', { month }) },
  ];
  if (hasStatus) {
    actions.push({
      label: t('incomplete.markOff'),
      onPress: () => completeMonth((profile) => setDayStatus(profile, missingDates, 'off')),
    });
  }
  const days = missingDates.map((date) => `${getDayOfMonth(date)}.`).join(', ');
  const sentences = [
    isAllowanceSource && t('incomplete.allowanceSource'),
    hasStatus
      ? t('incomplete.missingDays', { days })
      : t('incomplete.empty', { month: formatMonth(month) }),
  ];
  return (
    <Notice
      title={t('incomplete.title', { month: formatMonth(month) })}
      message={sentences.filter(Boolean).join(' ')}
      actions={actions}
    />
  );
}
