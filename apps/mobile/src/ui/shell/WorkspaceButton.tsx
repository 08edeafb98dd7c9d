import { View, type ViewStyle } from 'react-native';
import { useTranslation } from '@/i18n';
import { Icon } from '../Icon';
import { Logo } from '../Logo';
import { Stack } from '../layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { radius, size } from '../theme';
import type { Navigation } from './navigation';

const layout: ViewStyle = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: 6,
  minHeight: size.row,
  paddingHorizontal: 4,
  paddingVertical: 4,
  borderRadius: radius.face,
};

export function WorkspaceButton({ name, detail, onPress }: Navigation['workspace']) {
  const { t } = useTranslation();
  const content = (
    <>
      <Logo size={36} />
      <Stack grow gap={0}>
        <Text strong numberOfLines={1}>
          {name}
        </Text>
        {detail ? (
          <Text variant="small" tone="muted" numberOfLines={1}>
            {detail}
          </Text>
        ) : null}
      </Stack>
    </>
  );
  if (!onPress) return <View style={layout}>{content}</View>;
  return (
    <Touchable
      aria-label={[name, detail, t('shell.switchWorkspace')].filter(Boolean).join(', ')}
      onPress={() => onPress()}
      style={layout}
    >
      {content}
      <Icon name="switch" size={16} tone="muted" />
    </Touchable>
  );
}
