import { ShiftBadge } from '@/components/calendar/ShiftBadge';
import { Page } from '@/components/page/Page';
import { FirstShiftPrompt } from '@/components/shifts/FirstShiftPrompt';
import type { ScreenProps } from '@/context/navigation';
import { useProfile } from '@/context/selectors';
import { calculateNominalMinutes } from '@/domain/calendar/shiftIntervals';
import { formatDuration, formatTimeRange } from '@/locales/formatting';
import { useLocale } from '@/locales/LocaleContext';
import { Button } from '@/ui/Button';
import { ListRow } from '@/ui/ListRow';

export function ShiftsScreen({ navigation }: ScreenProps<'Shifts'>) {
  const { t } = useLocale();
  const { shiftTypes } = useProfile();
  return (
    <Page
      title={t('shifts.title')}
      helpTopic="shifts"
      footer={
        shiftTypes.length > 0 && (
          <Button
            icon="add"
            label={t('shifts.add')}
            onPress={() => navigation.navigate('ShiftEditor', {})}
          />
        )
      }
    >
      {shiftTypes.length === 0 && <FirstShiftPrompt />}
      {shiftTypes.map((shiftType) => (
        <ListRow
          key={shiftType.id}
          leading={<ShiftBadge shiftType={shiftType} />}
          title={shiftType.name}
          subtitle={`${formatTimeRange(shiftType)} · ${formatDuration(calculateNominalMinutes(shiftType))}`}
          onPress={() => navigation.navigate('ShiftEditor', { shiftTypeId: shiftType.id })}
        />
      ))}
    </Page>
  );
}
