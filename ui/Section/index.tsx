import type { ReactNode } from 'react';

import { Stack } from '../Stack';
import { Text } from '../Text';
import { SPACE } from '../theme/theme';

export function Section({ title, children }: { title: string; children?: ReactNode }) {
  return (
    <Stack style={{ marginTop: SPACE.gap }}>
      <Text role="heading" variant="section" tone="accent">
        {title}
      </Text>
      {children}
    </Stack>
  );
}
