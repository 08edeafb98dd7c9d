import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../Icon';
import { Row, Stack } from '../layout';
import { rowLayout, useActiveRow } from '../row-style';
import { sharedStyle } from '../shared-style';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { size } from '../theme';
import { CELL_GAP, type Column, cellStyle } from './columns';

interface RowProps {
  index: number;
  check: ReactNode;
  active: boolean;
  onPress: (() => void) | undefined;
}

const wideStyle = sharedStyle((checked: boolean) => ({
  ...rowLayout,
  gap: CELL_GAP,
  minHeight: size.target,
  paddingVertical: 0,
  paddingLeft: checked ? 4 : 16,
}));
const paddedCell = sharedStyle((width?: number, flex?: number, align?: Column<unknown>['align']) => ({
  ...cellStyle({ width, flex, align }),
  paddingVertical: 6,
}));
const narrowStyle = sharedStyle((checked: boolean, pressable: boolean) => ({
  ...rowLayout,
  flex: 1,
  gap: 8,
  paddingVertical: 10,
  paddingLeft: checked ? 4 : 16,
  ...(pressable && { paddingRight: 10 }),
}));

export function TableRow<Item>({
  item,
  index,
  columns,
  check,
  active,
  onPress,
}: RowProps & { item: Item; columns: readonly Column<Item>[] }) {
  const { fill, bar } = useActiveRow(active);
  const layout = [wideStyle(Boolean(check)), bar];
  // The headings are row 1.
  const row = { role: 'row', 'aria-rowindex': index + 2 } as const;
  const cells = (
    <>
      {check ? (
        <View role="cell" style={{ marginRight: -CELL_GAP }}>
          {check}
        </View>
      ) : null}
      {columns.map((column) => {
        const content = column.render(item);
        const plain = typeof content === 'string' || typeof content === 'number';
        return (
          <View key={column.title} role="cell" style={paddedCell(column.width, column.flex, column.align)}>
            {plain ? (
              <Text variant="small" mono={column.mono} align={column.align} numberOfLines={2}>
                {content}
              </Text>
            ) : (
              content
            )}
          </View>
        );
      })}
    </>
  );
  if (!onPress)
    return (
      <View {...row} style={[layout, { backgroundColor: fill }]}>
        {cells}
      </View>
    );
  return (
    <Touchable {...row} aria-current={active} onPress={onPress} fill={fill} style={layout}>
      {cells}
    </Touchable>
  );
}

/** The same record where there is no room for columns. */
export function NarrowRow({ index, check, active, onPress, children }: RowProps & { children: ReactNode }) {
  const { fill, bar } = useActiveRow(active);
  const layout = narrowStyle(Boolean(check), Boolean(onPress));
  const content = (
    <Stack grow gap={4}>
      {children}
    </Stack>
  );
  return (
    <Row
      role="listitem"
      aria-posinset={index + 1}
      gap={0}
      style={[bar, { backgroundColor: fill, paddingLeft: check ? 4 : 0 }]}
    >
      {check}
      {onPress ? (
        <Touchable aria-current={active} onPress={onPress} style={layout}>
          {content}
          <Icon name="chevronRight" size={18} tone="muted" />
        </Touchable>
      ) : (
        <View style={layout}>{content}</View>
      )}
    </Row>
  );
}
