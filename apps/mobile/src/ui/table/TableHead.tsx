import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../Icon';
import { Row } from '../layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { mix, size, useTheme } from '../theme';
import { CELL_GAP, type Column, cellStyle, type Sort } from './columns';

interface TableHeadProps<Item> {
  columns: readonly Column<Item>[];
  sort: Sort | undefined;
  onSort: (sort: Sort) => void;
  check: ReactNode;
}

export function TableHead<Item>({ columns, sort, onSort, check }: TableHeadProps<Item>) {
  const { colors } = useTheme();
  return (
    <Row
      role="row"
      aria-rowindex={1}
      gap={CELL_GAP}
      style={{
        minHeight: size.target,
        paddingLeft: check ? 4 : 16,
        paddingRight: 16,
        borderBottomWidth: 1,
        borderColor: colors.line,
        backgroundColor: mix(colors.face, colors.ground, 0.5),
      }}
    >
      {check ? (
        <View role="columnheader" style={{ marginRight: -CELL_GAP }}>
          {check}
        </View>
      ) : null}
      {columns.map((column) => {
        const { title } = column;
        const own = sort?.title === title ? sort : undefined;
        const heading = (
          <Text variant="label" tone={own ? 'text' : 'muted'} align={column.align}>
            {title}
          </Text>
        );
        return (
          <View
            key={title}
            role="columnheader"
            aria-sort={own && (own.descending ? 'descending' : 'ascending')}
            style={cellStyle(column)}
          >
            {column.sortBy ? (
              <Touchable
                onPress={() => onSort({ title, descending: own ? !own.descending : false })}
                style={{
                  flexDirection: 'row',
                  alignItems: 'center',
                  gap: 2,
                  minHeight: size.target,
                  marginHorizontal: -6,
                  paddingHorizontal: 6,
                }}
              >
                {heading}
                {own && <Icon name={own.descending ? 'chevronDown' : 'chevronUp'} size={14} />}
              </Touchable>
            ) : (
              heading
            )}
          </View>
        );
      })}
    </Row>
  );
}
