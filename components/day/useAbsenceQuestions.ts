import {
  findUndecidedVacationCredit,
  listSickDatesAfterSixWeeks,
} from '@/domain/accounts/absenceChecks';
import { setDayStatus } from '@/domain/edits/dayEdits';
import { decideVacationCredit } from '@/domain/edits/termEdits';
import type { IsoDate } from '@/domain/model/dates';
import type { Profile } from '@/domain/model/profile';
import { formatDate, formatDuration } from '@/locales/formatting';
import { useLocale } from '@/locales/LocaleContext';
import { useAskQuestion } from '@/ui/Dialog';

type AbsenceQuestion = (edited: Profile, dates: readonly IsoDate[]) => Promise<Profile | undefined>;

/**
 * Returns a function that asks what an edit of `dates` leaves open and adds the answers to the edited
 * profile. It resolves undefined when the user cancels.
 */
export function useAbsenceQuestions(): AbsenceQuestion {
  const { t } = useLocale();
  const askQuestion = useAskQuestion();

  const askVacationCredit: AbsenceQuestion = async (edited, dates) => {
    const undecided = findUndecidedVacationCredit(edited, dates);
    if (!undecided) return edited;
    const method = await askQuestion({
      title: t('absence.creditTitle'),
      message: t('absence.creditMessage'),
      answers: [
        {
          label: t('absence.creditTarget', {
            duration: formatDuration(undecided.dailyTargetMinutes),
          }),
          value: 'dailyTarget' as const,
        },
        {
          label: t('absence.creditPlanned', { duration: formatDuration(undecided.plannedMinutes) }),
          value: 'planned' as const,
        },
      ],
    });
    return method && decideVacationCredit(edited, undecided.date, method);
  };

  const askSicknessBenefit: AbsenceQuestion = async (edited, dates) => {
    const lateDates = listSickDatesAfterSixWeeks(edited, dates);
    const [firstLateDate] = lateDates;
    if (!firstLateDate) return edited;
    return askQuestion({
      title: t('absence.sixWeeksTitle'),
      message: t('absence.sixWeeksMessage', { date: formatDate(firstLateDate) }),
      answers: [
        { label: t('absence.markUnpaid'), value: setDayStatus(edited, lateDates, 'unpaid') },
        { label: t('absence.keepPaid'), value: edited },
      ],
    });
  };

  return async (edited, dates) => {
    const credited = await askVacationCredit(edited, dates);
    return credited && askSicknessBenefit(credited, dates);
  };
}
