import type { JSX } from 'react';
import {
  FlexWidget,
  type FlexWidgetStyle,
  TextWidget,
  type TextWidgetStyle,
  type WidgetRepresentation,
} from 'react-native-android-widget';

import type { WidgetKind } from '@/domain/model/appState';
import type { IsoDate } from '@/domain/model/dates';
import type { WidgetData } from '@/formats/widgetSnapshot';
import { buildWidgetTree, type WidgetNode } from '@/formats/widgetTree';

/** Shown until the app has run once and written a snapshot. */
const APP_NAME_TREE: WidgetNode = {
  style: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 20,
    backgroundColor: '#5753c6',
  },
  children: [
    { text: 'Schichtwert', style: { color: '#ffffff', fontSize: 17, fontWeight: 'bold' } },
  ],
};

/** Android's layouts neither stretch a child nor share space evenly unless its size says so. */
function getBoxSize(isInRow: boolean, isFlexible: boolean): FlexWidgetStyle {
  if (isInRow) return { width: 0, height: 'match_parent' };
  return { width: 'match_parent', height: isFlexible ? 0 : 'wrap_content' };
}

function drawNode(node: WidgetNode, key: number, isInRow: boolean): JSX.Element {
  if ('text' in node)
    return (
      <TextWidget
        key={key}
        text={node.text}
        maxLines={1}
        truncate="END"
        style={node.style as TextWidgetStyle}
      />
    );
  return (
    <FlexWidget
      key={key}
      style={{ ...getBoxSize(isInRow, !!node.style.flex), ...(node.style as FlexWidgetStyle) }}
    >
      {node.children.map((child, index) =>
        drawNode(child, index, node.style.flexDirection === 'row'),
      )}
    </FlexWidget>
  );
}

function listTexts(node: WidgetNode): string[] {
  return 'text' in node ? [node.text] : node.children.flatMap(listTexts);
}

/** Android shows a widget as a bitmap, so a screen reader needs its texts as a label. */
function drawRoot(tree: WidgetNode): JSX.Element {
  return (
    <FlexWidget
      clickAction="OPEN_APP"
      accessibilityLabel={listTexts(tree).join(', ')}
      style={{ width: 'match_parent', height: 'match_parent' }}
    >
      {drawNode(tree, 0, false)}
    </FlexWidget>
  );
}

export function drawWidget(
  kind: WidgetKind,
  data: WidgetData | undefined,
  date: IsoDate,
): WidgetRepresentation {
  if (!data) return drawRoot(APP_NAME_TREE);
  return {
    light: drawRoot(buildWidgetTree(kind, data, date, 'light')),
    dark: drawRoot(buildWidgetTree(kind, data, date, 'dark')),
  };
}
