import { View } from 'react-native';

import type { Segment, SegmentedShift } from '@/domain/earnings/shiftSegments';
import type { Interval } from '@/domain/model/shift';
import { formatTimeRange } from '@/locales/formatting';
import { useLocale } from '@/locales/LocaleContext';
import { Row, Stack } from '@/ui/Stack';
import { Caption, Text } from '@/ui/Text';
import { RADIUS } from '@/ui/theme/theme';
import { useTheme } from '@/ui/theme/ThemeProvider';

interface Run extends Interval {
  minutes: number;
  isMarked: boolean;
}

/** Merges neighboring segments that are marked alike. */
function listRuns(segments: readonly Segment[], isMarked: (segment: Segment) => boolean): Run[] {
  const runs: Run[] = [];
  for (const segment of segments) {
    const { start, end } = segment;
    const lastRun = runs.at(-1);
    if (lastRun?.isMarked === isMarked(segment)) {
      lastRun.end = end;
      lastRun.minutes += end - start;
    } else {
      runs.push({ start, end, minutes: end - start, isMarked: isMarked(segment) });
    }
  }
  return runs;
}

function TimelineRow({
  label,
  runs,
  color,
}: {
  label: string;
  runs: Run[];
  color: 'text' | 'accent' | 'outline';
}) {
  const { colors } = useTheme();
  const times = runs
    .filter(({ isMarked }) => isMarked)
    .map(formatTimeRange)
    .join(', ');
  if (!times) return null;
  return (
    <Stack accessible aria-label={`${label}, ${times}`} gap={2}>
      <Row wraps style={{ justifyContent: 'space-between', rowGap: 0 }}>
        <Text variant="label">{label}</Text>
        <Caption>{times}</Caption>
      </Row>
      <Row gap={0} style={{ borderRadius: RADIUS.pill, backgroundColor: colors.border }}>
        {runs.map(({ minutes, isMarked }, index) => (
          <View
            key={index}
            style={{
              flexGrow: minutes,
              height: 8,
              borderRadius: RADIUS.pill,
              backgroundColor: isMarked ? colors[color] : undefined,
            }}
          />
        ))}
      </Row>
    </Stack>
  );
}

/** One bar for the work, one for the breaks and one for each rule that pays. */
export function ShiftTimeline({ shift: { segments } }: { shift: SegmentedShift }) {
  const { t } = useLocale();
  const rules = new Set(segments.flatMap(({ payments }) => payments.map(({ rule }) => rule)));
  return (
    <Stack gap={8}>
      <TimelineRow
        label={t('day.workTime')}
        color="text"
        runs={listRuns(segments, ({ isBreak }) => !isBreak)}
      />
      <TimelineRow
        label={t('shifts.break')}
        color="outline"
        runs={listRuns(segments, ({ isBreak }) => isBreak)}
      />
      {[...rules].map((rule) => (
        <TimelineRow
          key={rule.id}
          label={rule.name}
          color="accent"
          runs={listRuns(segments, ({ payments }) =>
            payments.some((payment) => payment.rule === rule),
          )}
        />
      ))}
    </Stack>
  );
}
