import type { ReactNode } from 'react';

import { Button, type ButtonAction } from '../Button';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Stack } from '../Stack';
import { Text } from '../Text';
import { SPACE } from '../theme/theme';

interface Props {
  icon: string;
  title: string;
  message: string;
  action?: ButtonAction;
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, action, children }: Props) {
  return (
    <Card>
      <Stack align="center" gap={SPACE.tiny} style={{ padding: SPACE.gap }}>
        <Icon name={icon} size={40} />
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        <Text align="center">{message}</Text>
      </Stack>
      {action && <Button {...action} />}
      {children}
    </Card>
  );
}
