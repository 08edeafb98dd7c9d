import { useAnnouncement } from './announce';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Row, Stack } from './layout';
import { Text } from './Text';
import { useTextScale } from './text-scale';
import { mix, radius, tint, useTheme } from './theme';

const KINDS = {
  info: { tone: 'action', icon: 'info' },
  caution: { tone: 'caution', icon: 'warning' },
  error: { tone: 'error', icon: 'error' },
  success: { tone: 'success', icon: 'success' },
} as const;

interface BannerProps {
  kind?: keyof typeof KINDS;
  title?: string;
  message: string;
  icon?: IconName;
  action?: { label: string; onPress: () => void; busy?: boolean };
}

export function Banner({ kind = 'info', title, message, icon, action }: BannerProps) {
  const { colors } = useTheme();
  const scale = useTextScale();
  const { tone } = KINDS[kind];
  useAnnouncement(kind === 'error' || kind === 'success' ? message : undefined);
  return (
    <Row
      wrap
      gap={12}
      padding={12}
      justify="flex-end"
      role={kind === 'error' ? 'alert' : 'status'}
      aria-live={kind === 'error' ? 'assertive' : 'polite'}
      style={{
        borderRadius: radius.face,
        borderWidth: 1,
        borderColor: tint(colors[tone], 0.4),
        backgroundColor: mix(colors.face, colors[tone], 0.07),
      }}
    >
      <Row gap={12} align="flex-start" style={{ flexGrow: 1, flexShrink: 1, flexBasis: 220 * scale }}>
        <Icon name={icon ?? KINDS[kind].icon} tone={tone} />
        <Stack grow gap={2}>
          {title ? <Text strong>{title}</Text> : null}
          <Text variant="small">{message}</Text>
        </Stack>
      </Row>
      {action && <Button {...action} />}
    </Row>
  );
}
