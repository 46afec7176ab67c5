import type { ReactNode } from 'react';

import { useLocale } from '@/locales/LocaleContext';
import { Card } from '@/ui/Card';
import { IconButton } from '@/ui/IconButton';
import { Row } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { SPACE } from '@/ui/theme/theme';

interface Props {
  title: string;
  /** Sits between the title and the remove button. */
  accessory?: ReactNode;
  onRemove: () => void;
  children: ReactNode;
}

/** One removable item of a list inside a form. */
export function ItemCard({ title, accessory, onRemove, children }: Props) {
  const { t } = useLocale();
  return (
    <Card>
      <Row gap={0} style={{ margin: -SPACE.gap, marginLeft: 0 }}>
        <Text grows variant="strong">
          {title}
        </Text>
        {accessory}
        <IconButton icon="delete" label={t('common.remove', { name: title })} onPress={onRemove} />
      </Row>
      {children}
    </Card>
  );
}
