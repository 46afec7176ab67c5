import { Button, type ButtonAction } from '../Button';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Row, Stack } from '../Stack';
import { Text } from '../Text';
import { SPACE } from '../theme/theme';

const STYLES = {
  info: { icon: 'info', tone: 'accent', surface: 'control' },
  success: { icon: 'check_circle', tone: 'positive', surface: 'positiveSurface' },
  warning: { icon: 'warning', tone: 'negative', surface: 'negativeSurface' },
} as const;

export type NoticeKind = keyof typeof STYLES;

interface Props {
  kind?: NoticeKind;
  title?: string;
  message: string;
  actions?: ButtonAction[];
}

export function Notice({ kind = 'info', title, message, actions = [] }: Props) {
  const { icon, tone, surface } = STYLES[kind];
  return (
    <Card surface={surface} gap={0}>
      <Row align="flex-start">
        <Icon name={icon} size={20} tone={tone} />
        <Stack grows gap={0} role={kind === 'warning' ? 'alert' : undefined}>
          {!!title && <Text variant="label">{title}</Text>}
          <Text variant="caption">{message}</Text>
        </Stack>
      </Row>
      {actions.length > 0 && (
        <Row wraps style={{ justifyContent: 'flex-end', rowGap: 0, marginBottom: -SPACE.gap }}>
          {actions.map((action) => (
            <Button key={action.label} variant="text" {...action} />
          ))}
        </Row>
      )}
    </Card>
  );
}
