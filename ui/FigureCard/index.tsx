import { View } from 'react-native';

import { Card } from '../Card';
import { Icon } from '../Icon';
import { Row } from '../Stack';
import { Caption, Text, type Tone } from '../Text';
import { SPACE } from '../theme/theme';
import { Touchable } from '../Touchable';

interface Props {
  title: string;
  note?: { text: string; tone: Tone };
  figures: { label: string; value: string; tone?: Tone }[];
  columnCount: number;
  onPress: () => void;
}

/** A table row that is too wide for a phone, folded into a grid of labeled figures. */
export function FigureCard({ title, note, figures, columnCount, onPress }: Props) {
  const spokenFigures = figures.map(({ label, value }) => `${label} ${value}`);
  return (
    <Touchable
      aria-label={[title, note?.text, ...spokenFigures].filter(Boolean).join(', ')}
      onPress={() => onPress()}
    >
      <Card gap={SPACE.tiny}>
        <Row gap={SPACE.tiny}>
          <Text grows variant="strong">
            {title}
          </Text>
          {note && (
            <Caption tone={note.tone} style={{ flexShrink: 1 }}>
              {note.text}
            </Caption>
          )}
          <Icon name="chevron_right" size={20} />
        </Row>
        <Row wraps gap={0} style={{ rowGap: 6, marginRight: -SPACE.inset }}>
          {figures.map(({ label, value, tone }) => (
            <View
              key={label}
              style={{ width: `${Math.floor(100 / columnCount)}%`, paddingRight: 2 }}
            >
              <Text fitsLine variant="micro" tone="accent">
                {label}
              </Text>
              <Text fitsLine variant="label" tone={tone}>
                {value}
              </Text>
            </View>
          ))}
        </Row>
      </Card>
    </Touchable>
  );
}
