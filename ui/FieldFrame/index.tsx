import type { ReactNode } from 'react';

import { Row, Stack } from '../Stack';
import { Caption, Text } from '../Text';
import { SPACE } from '../theme/theme';

export interface FieldFrameProps {
  label?: string;
  hint?: string;
  error?: string;
  /** Sits to the right of the control: a help button, for example. */
  accessory?: ReactNode;
  grows?: boolean;
}

/** Puts a label above a control, and its error or hint below. */
export function FieldFrame({
  label,
  hint,
  error,
  accessory,
  grows,
  children,
}: FieldFrameProps & { children: ReactNode }) {
  return (
    <Stack grows={grows} gap={SPACE.tiny}>
      {!!label && <Text variant="label">{label}</Text>}
      <Row gap={0} align="flex-start">
        <Stack grows>{children}</Stack>
        {accessory && <Stack style={{ marginRight: -SPACE.gap, marginTop: 2 }}>{accessory}</Stack>}
      </Row>
      {error ? (
        <Caption role="alert" aria-live="polite" tone="negative">
          {error}
        </Caption>
      ) : (
        !!hint && <Caption>{hint}</Caption>
      )}
    </Stack>
  );
}
