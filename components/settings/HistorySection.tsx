import { useAppNavigation } from '@/context/navigation';
import type { Dated } from '@/domain/model/history';
import { formatDate } from '@/locales/formatting';
import { useLocale } from '@/locales/LocaleContext';
import { Button } from '@/ui/Button';
import { useAskQuestion } from '@/ui/Dialog';
import { ListRow } from '@/ui/ListRow';
import { Section } from '@/ui/Section';

interface Props<Entry> {
  title: string;
  history: readonly Entry[];
  editorRoute: 'PayRateEditor' | 'ContractEditor' | 'TaxEditor';
  addLabel: string;
  describeEntry: (entry: Entry) => { title: string; details: (string | false)[] };
}

/** Lists a dated history, newest first. */
export function HistorySection<Entry extends Dated>({
  title,
  history,
  editorRoute,
  addLabel,
  describeEntry,
}: Props<Entry>) {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const askQuestion = useAskQuestion();

  /** Editing the latest entry would change past months, so the user says which is meant. */
  async function openEntry(index: number) {
    if (index < history.length - 1) return navigation.navigate(editorRoute, { index });
    const params = await askQuestion({
      title: t('settings.changeOrCorrectTitle'),
      message: t('settings.changeOrCorrectMessage'),
      answers: [
        { label: t('settings.changeFromDate'), value: {} },
        { label: t('settings.correctEntry'), value: { index } },
      ],
    });
    if (params) navigation.navigate(editorRoute, params);
  }

  const rows = history.map((entry, index) => {
    const description = describeEntry(entry);
    const start = entry.validFrom
      ? t('settings.since', { date: formatDate(entry.validFrom) })
      : t('common.fromBeginning');
    return (
      <ListRow
        key={start}
        title={description.title}
        subtitle={[start, ...description.details].filter(Boolean).join(' · ')}
        onPress={() => void openEntry(index)}
      />
    );
  });
  return (
    <Section title={title}>
      {rows.reverse()}
      <Button
        variant={history.length > 0 ? 'text' : 'filled'}
        icon="add"
        label={addLabel}
        onPress={() => navigation.navigate(editorRoute, {})}
      />
    </Section>
  );
}
