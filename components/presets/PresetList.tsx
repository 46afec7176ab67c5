import { PRESET_IDS, type PresetId } from '@/domain/presets/presetAnswers';
import { useLocale } from '@/locales/LocaleContext';
import { ListRow } from '@/ui/ListRow';

const PRESET_ICONS: Record<PresetId, string> = {
  publicSector: 'local_hospital',
  chemical: 'science',
  temporaryWork: 'handshake',
  metal: 'precision_manufacturing',
  taxFreeMaximum: 'percent',
  noAgreement: 'gavel',
};

export function PresetList({ onSelect }: { onSelect: (presetId: PresetId) => void }) {
  const { t } = useLocale();
  return PRESET_IDS.map((id) => (
    <ListRow
      key={id}
      icon={PRESET_ICONS[id]}
      title={t(`presets.names.${id}`)}
      subtitle={t(`presets.summaries.${id}`)}
      onPress={() => onSelect(id)}
    />
  ));
}
