import { useProfile } from '@/context/selectors';
import {
  deleteShiftType,
  listDatesWithShiftType,
  listExclusiveRules,
} from '@/domain/edits/shiftTypeEdits';
import { removeById } from '@/domain/model/collections';
import { supportsShiftTypes } from '@/domain/model/rules/rule';
import type { ShiftType } from '@/domain/model/shift';
import { useLocale } from '@/locales/LocaleContext';
import { useAskQuestion } from '@/ui/Dialog';

import type { FormOutcome } from '../form/FormPage';
import { useProfileEdits } from '../page/useProfileEdits';

/** A shift type that is in use can be deleted only by moving its days to another one. */
export function useShiftTypeDeletion(): (shiftType: ShiftType) => Promise<FormOutcome> {
  const { t } = useLocale();
  const profile = useProfile();
  const askQuestion = useAskQuestion();
  const { tryEditProfile } = useProfileEdits();

  return async ({ id, name }) => {
    const dayCount = listDatesWithShiftType(profile, id).length;
    const otherTypes = removeById(profile.shiftTypes, id);
    const ruleNames = listExclusiveRules(profile, id).map((rule) => rule.name);
    const hasLimitedRules = profile.rules.some(
      (rule) => supportsShiftTypes(rule) && rule.shiftTypeIds,
    );
    const sentences = [
      dayCount > 0 ? t('shifts.inUse', { count: dayCount }) : t('shifts.notInUse'),
      dayCount > 0 && t(otherTypes.length > 0 ? 'shifts.reassignHint' : 'shifts.noReplacement'),
      dayCount > 0 && hasLimitedRules && t('shifts.replacementRules'),
      ruleNames.length > 0 && t('shifts.deletesRules', { names: ruleNames.join(', ') }),
    ];
    const answer = await askQuestion<{ replacement?: ShiftType }>({
      title: t(dayCount > 0 ? 'shifts.inUseTitle' : 'common.deleteTitle', { name }),
      message: sentences.filter(Boolean).join(' '),
      answers:
        dayCount > 0
          ? otherTypes.map((replacement) => ({
              label: t('shifts.reassignTo', { name: replacement.name }),
              value: { replacement },
            }))
          : [{ label: t('common.delete'), value: {}, isDestructive: true }],
    });
    if (!answer) return 'cancelled';
    return tryEditProfile(
      (current) => deleteShiftType(current, id, answer.replacement),
      t('common.deleted', { name }),
    );
  };
}
