import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Heading } from './Heading';
import { Icon, type IconName } from './Icon';
import { Row } from './layout';
import { rowLayout, useActiveRow } from './row-style';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIsLargeText } from './text-scale';
import type { Tone } from './theme';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  leading?: ReactNode;
  /** A string is shown as a muted value. A pressable row must not hold buttons. */
  trailing?: ReactNode;
  onPress?: () => void;
  active?: boolean;
  /** Shown under the subtitle. */
  children?: ReactNode;
}

export function ListRow({ title, subtitle, icon, tone, leading, trailing, onPress, active, children }: ListRowProps) {
  const { fill, bar } = useActiveRow(active);
  const stacked = useIsLargeText();
  const value =
    typeof trailing === 'string' ? (
      <Text tone="muted" align={stacked ? 'left' : 'right'} style={!stacked && { maxWidth: '50%' }}>
        {trailing}
      </Text>
    ) : (
      trailing
    );
  const content = (
    <>
      {leading}
      {icon && <Icon name={icon} tone={tone ?? 'muted'} />}
      <Heading strong tone={tone} title={title} subtitle={subtitle}>
        {children}
        {stacked && value ? <Row wrap>{value}</Row> : null}
      </Heading>
      {!stacked && value}
    </>
  );
  if (!onPress) return <View style={[rowLayout, bar, { backgroundColor: fill }]}>{content}</View>;
  return (
    <Touchable onPress={() => onPress()} fill={fill} aria-current={active} style={[rowLayout, bar]}>
      {content}
      <Icon name="chevronRight" size={18} tone="muted" />
    </Touchable>
  );
}
