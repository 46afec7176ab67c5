import { useServices } from '@/context/AppContext';
import { useAppNavigation } from '@/context/navigation';
import { useLocale } from '@/locales/LocaleContext';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Text } from '@/ui/Text';

import { useProfileEdits } from '../page/useProfileEdits';
import { createStarterShiftTypes } from './starterShiftTypes';

export function FirstShiftPrompt() {
  const locale = useLocale();
  const { t } = locale;
  const navigation = useAppNavigation();
  const { createId } = useServices();
  const { tryEditProfile } = useProfileEdits();
  return (
    <Card gap={6}>
      <Text role="heading" variant="strong" align="center">
        {t('shifts.emptyTitle')}
      </Text>
      <Button
        label={t('shifts.createStarters')}
        onPress={() =>
          void tryEditProfile(() => ({ shiftTypes: createStarterShiftTypes(locale, createId) }))
        }
      />
      <Button
        variant="text"
        label={t('shifts.createOwn')}
        onPress={() => navigation.navigate('ShiftEditor', {})}
      />
    </Card>
  );
}
