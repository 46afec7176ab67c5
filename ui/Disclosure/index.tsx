import { type ReactNode, useState } from 'react';

import { Icon } from '../Icon';
import { Stack } from '../Stack';
import { Text } from '../Text';
import { TOUCH_SIZE } from '../theme/theme';
import { Touchable } from '../Touchable';

interface Props {
  label: string;
  /** Opens the content, for example because it holds an error. */
  requiresOpen?: boolean;
  children: ReactNode;
}

export function Disclosure({ label, requiresOpen, children }: Props) {
  const [isOpen, setIsOpen] = useState(false);
  if (requiresOpen && !isOpen) setIsOpen(true);
  return (
    <Stack>
      <Touchable
        aria-label={label}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        style={{ flexDirection: 'row', alignItems: 'center', minHeight: TOUCH_SIZE }}
      >
        <Text grows variant="strong" tone="accent">
          {label}
        </Text>
        <Icon name={isOpen ? 'expand_less' : 'expand_more'} />
      </Touchable>
      {isOpen && children}
    </Stack>
  );
}
