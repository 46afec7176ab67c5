/** The widgets' layout as plain data. The home screen and the preview in the app draw the same tree. */
import type { WidgetKind } from '@/domain/model/appState';
import { getDayOfMonth, type IsoDate } from '@/domain/model/dates';

import {
  selectWidgetView,
  type WidgetData,
  type WidgetDay,
  type WidgetPalette,
  type WidgetView,
} from './widgetSnapshot';

interface TextNode {
  text: string;
  style: { color: string; fontSize: number; fontWeight: 'normal' | 'bold' };
}

interface BoxNode {
  children: WidgetNode[];
  style: {
    flex?: number;
    flexDirection?: 'row';
    alignItems?: 'center';
    justifyContent?: 'center';
    margin?: number;
    padding?: number;
    borderRadius?: number;
    borderWidth?: number;
    borderColor?: string;
    backgroundColor?: string;
  };
}

export type WidgetNode = TextNode | BoxNode;

interface DrawContext {
  data: WidgetData;
  view: WidgetView;
  palette: WidgetPalette;
  isCompact: boolean;
}

const CENTERED = { flex: 1, alignItems: 'center', justifyContent: 'center' } as const;

function createText(
  text: string,
  color: string,
  fontSize: number,
  fontWeight: 'normal' | 'bold' = 'normal',
): TextNode {
  return { text, style: { color, fontSize, fontWeight } };
}

function createBox(style: BoxNode['style'], children: WidgetNode[]): BoxNode {
  return { style, children };
}

function getDayColors(palette: WidgetPalette, day: WidgetDay | undefined) {
  return (
    day?.shifts[0] ?? {
      textColor: palette.text,
      backgroundColor: day?.isHoliday ? palette.border : palette.control,
    }
  );
}

function buildDayCard(
  { data, palette, isCompact }: DrawContext,
  heading: string,
  day: WidgetDay | undefined,
): WidgetNode {
  const { textColor, backgroundColor } = getDayColors(palette, day);
  const shifts = day?.shifts ?? [];
  const title =
    shifts.map(({ name }) => name).join(' + ') || (day?.statusLabel ?? data.noNextShiftLabel);
  const times = isCompact ? [] : shifts.map((shift) => createText(shift.times, textColor, 13));
  return createBox(
    { flex: 1, justifyContent: 'center', margin: 2, padding: 8, borderRadius: 14, backgroundColor },
    [createText(heading, textColor, 11), createText(title, textColor, 17, 'bold'), ...times],
  );
}

function buildTodayContent(context: DrawContext): WidgetNode[] {
  const { data, view, palette, isCompact } = context;
  const cards = createBox({ flex: 1, flexDirection: 'row' }, [
    buildDayCard(context, `${data.todayLabel} · ${view.today.label}`, view.today),
    buildDayCard(
      context,
      [data.nextShiftLabel, view.nextShiftDay?.label].filter(Boolean).join(' · '),
      view.nextShiftDay,
    ),
  ]);
  return isCompact
    ? [cards]
    : [
        createBox({ padding: 4 }, [createText(data.profileName, palette.accent, 12, 'bold')]),
        cards,
      ];
}

function buildMonthCell(
  { view, palette, isCompact }: DrawContext,
  day: WidgetDay | undefined,
): WidgetNode {
  const cellStyle = { ...CENTERED, margin: 1, borderRadius: 6, borderWidth: 2 };
  if (!day) return createBox({ ...cellStyle, borderColor: palette.screen }, []);
  const { textColor, backgroundColor } = getDayColors(palette, day);
  const codes = isCompact ? '' : day.shifts.map(({ code }) => code).join('/');
  return createBox(
    {
      ...cellStyle,
      backgroundColor,
      borderColor: day === view.today ? palette.text : backgroundColor,
    },
    [
      createText(String(getDayOfMonth(day.date)), textColor, 11),
      ...(codes ? [createText(codes, textColor, 11, 'bold')] : []),
    ],
  );
}

function buildMonthContent(context: DrawContext): WidgetNode[] {
  const { data, view, palette, isCompact } = context;
  const title = isCompact ? view.monthTitle : `${view.monthTitle} · ${data.profileName}`;
  return [
    createBox({ padding: 4 }, [createText(title, palette.text, 14, 'bold')]),
    createBox(
      { flexDirection: 'row' },
      data.weekdayLabels.map((label) =>
        createBox(CENTERED, [createText(label, palette.accent, 11)]),
      ),
    ),
    ...view.weeks.map((week) =>
      createBox(
        { flex: 1, flexDirection: 'row' },
        week.map((day) => buildMonthCell(context, day)),
      ),
    ),
  ];
}

export function buildWidgetTree(
  kind: WidgetKind,
  data: WidgetData,
  date: IsoDate,
  colorMode: 'light' | 'dark',
): WidgetNode {
  const palette = data.appearance[colorMode];
  const frameStyle = { flex: 1, padding: 6, borderRadius: 20, backgroundColor: palette.screen };
  const view = selectWidgetView(data, date);
  if (!view)
    return createBox({ ...frameStyle, ...CENTERED }, [
      createText(data.emptyLabel, palette.text, 14),
    ]);
  const context = { data, view, palette, isCompact: data.appearance.layout === 'compact' };
  return createBox(
    frameStyle,
    kind === 'today' ? buildTodayContent(context) : buildMonthContent(context),
  );
}
