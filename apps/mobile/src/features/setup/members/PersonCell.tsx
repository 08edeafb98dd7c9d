import { Avatar, Row, Stack, Text } from '@/ui';

export function PersonCell({ name, detail }: { name: string; detail?: string | null }) {
  return (
    <Row gap={12} style={{ flexGrow: 1, flexShrink: 1, minWidth: '60%' }}>
      <Avatar name={name} size={32} />
      <Stack grow gap={0}>
        <Text strong numberOfLines={2}>
          {name}
        </Text>
        {detail ? (
          <Text variant="small" tone="muted" numberOfLines={2}>
            {detail}
          </Text>
        ) : null}
      </Stack>
    </Row>
  );
}
