import { memo } from 'react';
import { ScrollView } from 'react-native';

import { useIsLocked, usePayrollSelection } from '@/context/selectors';
import { useLocale } from '@/locales/LocaleContext';
import { Chip } from '@/ui/Chip';
import { Stack } from '@/ui/Stack';
import { Caption } from '@/ui/Text';
import { SPACE } from '@/ui/theme/theme';

import { FirstShiftPrompt } from '../shifts/FirstShiftPrompt';
import { findSelectedTemplate, listDayTemplates } from './dayTemplates';

interface Props {
  selectedId: string | undefined;
  onSelect: (id: string) => void;
}

export const TemplateBar = memo(function TemplateBar({ selectedId, onSelect }: Props) {
  const locale = useLocale();
  const isLocked = useIsLocked();
  const sources = usePayrollSelection(({ profile: { shiftTypes, appointmentTemplates } }) => ({
    shiftTypes,
    appointmentTemplates,
  }));
  if (sources.shiftTypes.length === 0) {
    return (
      <Stack style={{ padding: SPACE.gap }}>
        <FirstShiftPrompt />
      </Stack>
    );
  }
  if (isLocked) return null;

  const templates = listDayTemplates(locale, sources);
  const selectedTemplate = findSelectedTemplate(templates, selectedId);
  return (
    <Stack gap={SPACE.tiny} style={{ paddingBottom: SPACE.gap, paddingTop: 2 }}>
      <Caption style={{ paddingHorizontal: SPACE.gap }}>
        {locale.t('calendar.longPressHint')}
      </Caption>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={{ gap: 6, paddingHorizontal: SPACE.gap }}
      >
        {templates.map(({ id, label, icon, leading }) => (
          <Chip
            key={id}
            role="radio"
            label={label}
            icon={icon}
            leading={leading}
            isSelected={id === selectedTemplate?.id}
            onPress={() => onSelect(id)}
          />
        ))}
      </ScrollView>
    </Stack>
  );
});
