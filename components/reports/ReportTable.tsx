import { FlashList } from '@shopify/flash-list';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { sumBy } from '@/domain/model/arithmetic';
import type { TextTable } from '@/formats/html';
import { Row } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { RADIUS, SPACE } from '@/ui/theme/theme';
import { useTheme } from '@/ui/theme/ThemeProvider';

/** The width of a character, as a share of the font size. */
const CHARACTER_WIDTHS = { numeric: 0.62, text: 0.58 };
const MAX_COLUMN_LENGTH = 22;

function measureColumnWidths(
  { columns, rows, totals }: Required<TextTable>,
  fontSize: number,
): number[] {
  return columns.map(({ label, isNumeric }, index) => {
    const length = [totals, ...rows].reduce(
      (longest, row) => Math.max(longest, row[index]?.length ?? 0),
      label.length,
    );
    return (
      Math.min(length, MAX_COLUMN_LENGTH) *
        fontSize *
        CHARACTER_WIDTHS[isNumeric ? 'numeric' : 'text'] +
      SPACE.gap
    );
  });
}

/** A table that scrolls in both directions, with its header and its totals always visible. */
export function ReportTable({ table }: { table: Required<TextTable> }) {
  const { colors, typography } = useTheme();
  const { fontScale } = useWindowDimensions();
  const widths = measureColumnWidths(table, typography.amount.fontSize * fontScale);

  const renderRow = (cells: string[], isEmphasized = false) => (
    <Row
      accessible
      gap={0}
      style={{
        paddingHorizontal: SPACE.tiny,
        paddingVertical: 6,
        borderRadius: RADIUS.chip,
        backgroundColor: isEmphasized ? colors.card : undefined,
      }}
    >
      {table.columns.map(({ isNumeric }, index) => {
        const regularVariant = isNumeric ? 'amount' : 'caption';
        return (
          <Text
            key={index}
            variant={isEmphasized ? 'label' : regularVariant}
            align={isNumeric ? 'right' : undefined}
            style={{ flexGrow: 1, width: widths[index], paddingHorizontal: SPACE.gap / 2 }}
          >
            {cells[index]}
          </Text>
        );
      })}
    </Row>
  );
  return (
    <ScrollView
      horizontal
      style={{ flex: 1 }}
      contentContainerStyle={{
        flexGrow: 1,
        paddingHorizontal: SPACE.screen,
        paddingBottom: SPACE.gap,
      }}
    >
      <View style={{ flexGrow: 1, width: sumBy(widths, (width) => width) + 2 * SPACE.tiny }}>
        {renderRow(
          table.columns.map(({ label }) => label),
          true,
        )}
        <FlashList data={table.rows} renderItem={({ item }) => renderRow(item)} />
        {renderRow(table.totals, true)}
      </View>
    </ScrollView>
  );
}
