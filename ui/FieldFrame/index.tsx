import type { ReactNode } from 'react';

import { Row, Stack } from '../Stack';
import { Caption, Text } from '../Text';
import { SPACE } from '../theme/theme';

export interface FieldFrameProps {
  label?: string;
  hint?: string;
  error?: string;
  /** A help button, for example. It sits beside the label or, without one, beside the control. */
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
  const renderBesideAccessory = (content: ReactNode, marginVertical: number) => (
    <Row gap={0}>
      <Stack grows>{content}</Stack>
      {accessory && <Stack style={{ marginRight: -SPACE.gap, marginVertical }}>{accessory}</Stack>}
    </Row>
  );
  return (
    <Stack grows={grows} gap={6} style={{ marginTop: label ? SPACE.tiny : 0 }}>
      {label ? (
        <>
          {renderBesideAccessory(<Text variant="label">{label}</Text>, -12)}
          <Stack gap={6}>{children}</Stack>
        </>
      ) : (
        renderBesideAccessory(children, 0)
      )}
      {error ? (
        <Caption role="alert" tone="negative">
          {error}
        </Caption>
      ) : (
        !!hint && <Caption>{hint}</Caption>
      )}
    </Stack>
  );
}
