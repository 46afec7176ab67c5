import { requestWidgetUpdate, type WidgetTaskHandler } from 'react-native-android-widget';

import { WIDGET_KINDS, type WidgetKind } from '@/domain/model/appState';
import { type WidgetSnapshot, widgetSnapshotSchema } from '@/formats/widgetSnapshot';
import { getToday } from '@/services/clock';
import type { Services, WidgetUpdater } from '@/services/services';
import type { KeyValueStorage } from '@/services/storage';

import { drawWidget } from './drawWidget';

const SNAPSHOT_KEY = 'schichtwert/widgetSnapshot';
/** The names that `app.config.ts` registers. */
const WIDGET_NAMES: Record<WidgetKind, string> = { today: 'TodayWidget', month: 'MonthWidget' };

type WidgetServices = Pick<Services, 'storage' | 'clock'>;

/** The snapshot is derived data. One that cannot be read is replaced when the app next runs. */
async function readSnapshot(storage: KeyValueStorage): Promise<WidgetSnapshot | undefined> {
  try {
    return widgetSnapshotSchema.parse(JSON.parse((await storage.getItem(SNAPSHOT_KEY)) ?? ''));
  } catch {
    return undefined;
  }
}

export function createWidgetUpdater({ storage, clock }: WidgetServices): WidgetUpdater {
  return {
    async update(snapshot) {
      await storage.setItem(SNAPSHOT_KEY, JSON.stringify(snapshot));
      for (const kind of WIDGET_KINDS) {
        await requestWidgetUpdate({
          widgetName: WIDGET_NAMES[kind],
          renderWidget: () => drawWidget(kind, snapshot[kind], getToday(clock)),
        });
      }
    },
  };
}

/** Android runs the handler without the app, so it reads nothing but the snapshot. */
export function createWidgetTaskHandler({ storage, clock }: WidgetServices): WidgetTaskHandler {
  return async ({ widgetInfo, renderWidget }) => {
    const kind = WIDGET_KINDS.find(
      (candidate) => WIDGET_NAMES[candidate] === widgetInfo.widgetName,
    );
    if (kind)
      renderWidget(drawWidget(kind, (await readSnapshot(storage))?.[kind], getToday(clock)));
  };
}
