import { memo } from 'react';
import { Icon, type IconName } from './Icon';
import { Row } from './layout';
import { Text } from './Text';
import { radius, type Tone, tint, useTheme } from './theme';

export const Badge = memo(function Badge({
  label,
  tone = 'muted',
  icon,
}: {
  label: string;
  tone?: Tone;
  icon?: IconName;
}) {
  const color = useTheme().colors[tone];
  return (
    // The outer row keeps the badge from stretching in a column.
    <Row style={{ flexShrink: 1 }}>
      <Row
        gap={4}
        style={{
          flexShrink: 1,
          paddingHorizontal: 6,
          paddingVertical: 2,
          borderRadius: radius.mark,
          borderWidth: 1,
          borderColor: tint(color, 0.3),
          backgroundColor: tint(color, 0.08),
        }}
      >
        {icon && <Icon name={icon} size={12} tone={tone} />}
        <Text variant="caption" strong tone={tone}>
          {label}
        </Text>
      </Row>
    </Row>
  );
});
