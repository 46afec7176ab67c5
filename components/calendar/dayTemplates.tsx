import type { ReactNode } from 'react';

import { addAppointment, setDayStatus, setWorkedShifts } from '@/domain/edits/dayEdits';
import type { IsoDate } from '@/domain/model/dates';
import type { Profile } from '@/domain/model/profile';
import { createShift } from '@/domain/model/shift';
import type { Locale } from '@/locales/locale';

import { ColorDot } from '../form/ColorFields';
import { ShiftBadge } from './ShiftBadge';
import { STATUS_ICONS } from './statusIcons';

const TEMPLATE_STATUSES = ['off', 'vacation', 'sick'] as const;

/** Something that a long press applies to a day. */
interface DayTemplate {
  id: string;
  label: string;
  icon?: string;
  leading?: ReactNode;
  apply: (profile: Profile, date: IsoDate) => Profile;
}

export function listDayTemplates(
  { t }: Locale,
  { shiftTypes, appointmentTemplates }: Pick<Profile, 'shiftTypes' | 'appointmentTemplates'>,
): DayTemplate[] {
  return [
    ...shiftTypes.map((shiftType): DayTemplate => ({
      id: shiftType.id,
      label: shiftType.name,
      leading: <ShiftBadge shiftType={shiftType} />,
      apply: (profile, date) => setWorkedShifts(profile, date, [createShift(shiftType)]),
    })),
    ...TEMPLATE_STATUSES.map((status): DayTemplate => ({
      id: status,
      label: t(`day.statuses.${status}`),
      icon: STATUS_ICONS[status],
      apply: (profile, date) => setDayStatus(profile, [date], status),
    })),
    ...appointmentTemplates.map(({ id, ...appointment }): DayTemplate => ({
      id,
      label: appointment.title,
      leading: <ColorDot color={appointment.backgroundColor} />,
      apply: (profile, date) => addAppointment(profile, date, appointment),
    })),
    {
      id: 'clear',
      label: t('calendar.clearDay'),
      icon: 'ink_eraser',
      apply: (profile, date) => setDayStatus(profile, [date], undefined),
    },
  ];
}

/** Until the user picks one, and after the picked one is deleted, the first template is selected. */
export function findSelectedTemplate(
  templates: readonly DayTemplate[],
  selectedId: string | undefined,
): DayTemplate | undefined {
  return templates.find(({ id }) => id === selectedId) ?? templates[0];
}
