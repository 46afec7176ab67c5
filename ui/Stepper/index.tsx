import { IconButton } from '../IconButton';
import { Row, Stack } from '../Stack';
import { Text } from '../Text';
import { RADIUS } from '../theme/theme';
import { useTheme } from '../theme/ThemeProvider';

interface Props {
  title: string;
  previousLabel: string;
  nextLabel: string;
  canStep: (direction: 1 | -1) => boolean;
  onStep: (direction: 1 | -1) => void;
}

export function Stepper({ title, previousLabel, nextLabel, canStep, onStep }: Props) {
  const { colors } = useTheme();
  return (
    <Row gap={0} style={{ borderRadius: RADIUS.pill, backgroundColor: colors.control }}>
      <IconButton
        icon="chevron_left"
        label={previousLabel}
        disabled={!canStep(-1)}
        onPress={() => onStep(-1)}
      />
      <Stack grows aria-live="polite">
        <Text variant="strong" align="center">
          {title}
        </Text>
      </Stack>
      <IconButton
        icon="chevron_right"
        label={nextLabel}
        disabled={!canStep(1)}
        onPress={() => onStep(1)}
      />
    </Row>
  );
}
