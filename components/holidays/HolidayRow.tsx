import { type Holiday, removeHoliday, setHolidayActive } from '@/domain/calendar/holidays';
import { getHolidayName } from '@/locales/descriptions/days';
import { useLocale } from '@/locales/LocaleContext';
import { IconButton } from '@/ui/IconButton';
import { Row, Stack } from '@/ui/Stack';
import { SwitchRow } from '@/ui/SwitchRow';

import { useProfileEdits } from '../page/useProfileEdits';

export function HolidayRow({ holiday }: { holiday: Holiday }) {
  const locale = useLocale();
  const { t } = locale;
  const { tryEditProfile } = useProfileEdits();
  const name = getHolidayName(locale, holiday);
  const note =
    holiday.source === 'preset'
      ? holiday.isRegional && t('holidays.regional')
      : t(`holidays.${holiday.source}`);
  return (
    <Row gap={0} style={{ paddingVertical: 6 }}>
      {holiday.source !== 'preset' && (
        <IconButton
          icon="delete"
          label={t('common.remove', { name })}
          onPress={() =>
            tryEditProfile(
              (profile) => removeHoliday(profile, holiday),
              t('common.deleted', { name }),
            )
          }
        />
      )}
      <Stack grows>
        <SwitchRow
          label={name}
          hint={[locale.formatLongDay(holiday.date), note].filter(Boolean).join(' · ')}
          isOn={holiday.isActive}
          onChange={(isActive) =>
            tryEditProfile((profile) => setHolidayActive(profile, holiday, isActive))
          }
        />
      </Stack>
    </Row>
  );
}
