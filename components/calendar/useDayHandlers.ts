import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useMemo } from 'react';
import useLatestCallback from 'use-latest-callback';

import { useAppEnvironment } from '@/context/AppContext';
import { useAppNavigation } from '@/context/navigation';
import { getActivePayroll, useIsLocked } from '@/context/selectors';
import type { IsoDate } from '@/domain/model/dates';
import { useLocale } from '@/locales/LocaleContext';
import { useAskQuestion } from '@/ui/Dialog';

import { useAbsenceQuestions } from '../day/useAbsenceQuestions';
import { useProfileEdits } from '../page/useProfileEdits';
import type { DayHandlers } from './DayCell';
import { findSelectedTemplate, listDayTemplates } from './dayTemplates';

/** The returned object never changes, so selecting another template renders no cell. */
export function useDayHandlers(selectedTemplateId: string | undefined): DayHandlers {
  const locale = useLocale();
  const { t } = locale;
  const navigation = useAppNavigation();
  const { dataStore } = useAppEnvironment();
  const isLocked = useIsLocked();
  const askQuestion = useAskQuestion();
  const askAbsenceQuestions = useAbsenceQuestions();
  const { tryEditProfile } = useProfileEdits();

  const openDay = (date: IsoDate) => navigation.navigate('DayDetail', { date });

  async function offerManualEntry(date: IsoDate) {
    const answers = [{ label: t('calendar.manualEntry'), value: true }];
    if (
      await askQuestion({ title: t('trial.expired'), message: t('trial.templatesLocked'), answers })
    )
      openDay(date);
  }

  async function applyTemplate(date: IsoDate) {
    const { profile } = getActivePayroll(dataStore.getState());
    const template = findSelectedTemplate(listDayTemplates(locale, profile), selectedTemplateId);
    if (!template || profile.shiftTypes.length === 0) return openDay(date);
    // A failure of the vibration motor must not affect the edit.
    impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
    const edited = await askAbsenceQuestions(template.apply(profile, date), [date]);
    if (edited) tryEditProfile(() => edited, `${locale.formatShortDay(date)}: ${template.label}`);
  }

  const onPress = useLatestCallback(openDay);
  const onLongPress = useLatestCallback(
    (date: IsoDate) => void (isLocked ? offerManualEntry(date) : applyTemplate(date)),
  );
  return useMemo(() => ({ onPress, onLongPress }), [onPress, onLongPress]);
}
