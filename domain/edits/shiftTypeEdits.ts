import { findById, removeById, upsertById } from '../model/collections';
import { FIRST_DATE, type IsoDate } from '../model/dates';
import type { Profile } from '../model/profile';
import { type Rule, supportsShiftTypes } from '../model/rules/rule';
import { appliesToShiftType } from '../model/rules/ruleBase';
import { createShift, hasSameTimes, type Shift, type ShiftType } from '../model/shift';
import { updateDays } from './dayEdits';

export function listDatesWithShiftType({ days }: Profile, shiftTypeId: string): IsoDate[] {
  return Object.keys(days).filter((date) =>
    days[date]?.shifts?.some((shift) => shift.shiftTypeId === shiftTypeId),
  );
}

function updateShifts(
  profile: Profile,
  shiftTypeId: string,
  startDate: IsoDate,
  update: (shift: Shift) => Shift,
): Profile {
  const dates = listDatesWithShiftType(profile, shiftTypeId).filter((date) => date >= startDate);
  return updateDays(profile, dates, (entry) => ({
    ...entry,
    shifts: entry.shifts?.map((shift) =>
      shift.shiftTypeId === shiftTypeId ? update(shift) : shift,
    ),
  }));
}

/** Changed times reach the assigned days from `startDate` on, except those with their own times. */
export function saveShiftType(
  profile: Profile,
  shiftType: ShiftType,
  startDate = FIRST_DATE,
): Profile {
  const previous = findById(profile.shiftTypes, shiftType.id);
  const saved = { ...profile, shiftTypes: upsertById(profile.shiftTypes, shiftType) };
  if (!previous || hasSameTimes(previous, shiftType)) return saved;
  return updateShifts(saved, shiftType.id, startDate, (shift) =>
    shift.hasOwnTimes ? shift : createShift(shiftType),
  );
}

/** Lists the rules that apply to this shift type alone and are therefore deleted with it. */
export function listExclusiveRules(profile: Profile, shiftTypeId: string): Rule[] {
  return profile.rules.filter(
    (rule) => supportsShiftTypes(rule) && rule.shiftTypeIds?.every((id) => id === shiftTypeId),
  );
}

/**
 * Deletes a shift type. Days that use it move to `replacement` and keep their times, so their hours
 * stay the same. Without a replacement, validation refuses the result while a day uses the type.
 */
export function deleteShiftType(
  profile: Profile,
  shiftTypeId: string,
  replacement?: ShiftType,
): Profile {
  const exclusiveRules = listExclusiveRules(profile, shiftTypeId);
  const { rotation } = profile;
  const reassigned = replacement
    ? updateShifts(profile, shiftTypeId, FIRST_DATE, (shift) =>
        hasSameTimes(shift, replacement)
          ? createShift(replacement)
          : { ...shift, shiftTypeId: replacement.id, hasOwnTimes: true },
      )
    : profile;
  return {
    ...reassigned,
    shiftTypes: removeById(profile.shiftTypes, shiftTypeId),
    rules: profile.rules
      .filter((rule) => !exclusiveRules.includes(rule))
      .map((rule) =>
        supportsShiftTypes(rule) && rule.shiftTypeIds
          ? { ...rule, shiftTypeIds: rule.shiftTypeIds.filter((id) => id !== shiftTypeId) }
          : rule,
      ),
    rotation: rotation && {
      ...rotation,
      pattern: rotation.pattern.map((id) => (id === shiftTypeId ? (replacement?.id ?? null) : id)),
    },
  };
}

/** Returns the changed rules, such that exactly those in `ruleIds` apply to the shift type. */
export function relinkRules(
  profile: Profile,
  shiftTypeId: string,
  ruleIds: readonly string[],
): Rule[] {
  const allIds = profile.shiftTypes.map(({ id }) => id);
  return profile.rules
    .filter(supportsShiftTypes)
    .filter((rule) => appliesToShiftType(rule, shiftTypeId) !== ruleIds.includes(rule.id))
    .map((rule) => {
      const otherIds = (rule.shiftTypeIds ?? allIds).filter((id) => id !== shiftTypeId);
      return {
        ...rule,
        shiftTypeIds: ruleIds.includes(rule.id) ? [...otherIds, shiftTypeId] : otherIds,
      };
    });
}
