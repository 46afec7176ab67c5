import type { DayStatus } from '@/domain/model/day';

export const STATUS_ICONS: Record<DayStatus, string> = {
  work: 'work',
  off: 'remove',
  vacation: 'beach_access',
  halfVacation: 'beach_access',
  sick: 'medical_services',
  timeOffInLieu: 'history',
  paidLeave: 'school',
  unpaid: 'money_off',
};
