import type { ReactNode } from 'react';
import { useTranslation } from '@/i18n';
import { Icon, Row, radius, Stack, Text, Touchable, useIsWide, useTheme } from '@/ui';

interface KeypadProps {
  onDigit(digit: string): void;
  onErase(): void;
  onEnter(): void;
}

export function Keypad({ onDigit, onErase, onEnter }: KeypadProps) {
  const { t } = useTranslation('kiosk');
  const { colors } = useTheme();
  const height = useIsWide() ? 88 : 64;

  const key = (label: string, onPress: () => void, face: ReactNode, fill = colors.face) => (
    <Touchable
      key={label}
      aria-label={label}
      fill={fill}
      onPress={onPress}
      style={{
        flex: 1,
        height,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius.face,
        borderWidth: 1,
        borderColor: colors.edge,
      }}
    >
      {face}
    </Touchable>
  );
  const digitKey = (digit: string) => key(digit, () => onDigit(digit), <Text variant="figure">{digit}</Text>);

  return (
    <Stack gap={8}>
      {['123', '456', '789'].map((digits) => (
        <Row key={digits}>{[...digits].map(digitKey)}</Row>
      ))}
      <Row>
        {key(t('erase'), onErase, <Icon name="back" size={28} />)}
        {digitKey('0')}
        {key(t('enter'), onEnter, <Icon name="check" size={32} tone="onTone" />, colors.action)}
      </Row>
    </Stack>
  );
}
