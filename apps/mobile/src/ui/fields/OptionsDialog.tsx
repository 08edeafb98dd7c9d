import { type ReactNode, useMemo, useState } from 'react';
import { FlatList, useWindowDimensions } from 'react-native';
import { useTranslation } from '@/i18n';
import { Avatar } from '../Avatar';
import { Heading } from '../Heading';
import { Icon } from '../Icon';
import { rowKeys } from '../keyboard/keys';
import { Divider, Stack } from '../layout';
import { rowLayout, useActiveRow } from '../row-style';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useIsWide } from '../theme';
import { CheckMark } from './Checkbox';
import { type Option, searchOptions } from './options';
import { SearchField } from './SearchField';

interface OptionsDialogProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  chosen: readonly Value[];
  multiple?: boolean;
  people?: boolean;
  searchLabel?: string;
  onPick: (value: Value) => void;
  onClose: () => void;
  footer?: (shown: readonly Option<Value>[]) => ReactNode;
}

const SEARCH_FROM = 9;

export function OptionsDialog<Value>({
  title,
  options,
  chosen,
  searchLabel,
  onPick,
  onClose,
  footer,
  ...look
}: OptionsDialogProps<Value>) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const wide = useIsWide();
  const [search, setSearch] = useState('');
  const find = useMemo(() => searchOptions(options), [options]);
  const shown = find(search);
  const searchable = options.length >= SEARCH_FROM;

  return (
    <Sheet title={title} width={440} scroll={false} onClose={onClose} footer={footer?.(shown)}>
      {searchable && (
        <Stack padding={12}>
          <SearchField
            label={searchLabel ?? t('action.search')}
            value={search}
            onChange={setSearch}
            autoFocus={wide}
            onSubmitEditing={() => search && shown[0] && onPick(shown[0].value)}
          />
        </Stack>
      )}
      <FlatList
        role={look.multiple ? 'group' : 'radiogroup'}
        aria-label={title}
        {...rowKeys}
        // A fixed height keeps the search box still while the list shrinks.
        style={[{ flexGrow: 0 }, searchable && { height: Math.min(440, height / 2) }]}
        data={shown}
        keyExtractor={({ value }) => String(value)}
        keyboardShouldPersistTaps="handled"
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <Text tone="muted" align="center" style={{ padding: 24 }}>
            {t(search ? 'form.noMatch' : 'form.noOptions')}
          </Text>
        }
        renderItem={({ item }) => (
          <OptionRow {...look} option={item} checked={chosen.includes(item.value)} onPress={() => onPick(item.value)} />
        )}
      />
    </Sheet>
  );
}

interface OptionRowProps extends Pick<OptionsDialogProps<unknown>, 'multiple' | 'people'> {
  option: Option<unknown>;
  checked: boolean;
  onPress: () => void;
}

function OptionRow({ option, checked, multiple, people, onPress }: OptionRowProps) {
  const { fill } = useActiveRow(checked && !multiple);
  return (
    <Touchable
      role={multiple ? 'checkbox' : 'radio'}
      aria-checked={checked}
      onPress={onPress}
      fill={fill}
      style={[rowLayout, { minHeight: 48, paddingHorizontal: 20 }]}
    >
      {multiple && <CheckMark checked={checked} />}
      {people && option.value !== null && <Avatar name={option.label} size={32} />}
      <Heading strong={checked && !multiple} title={option.label} subtitle={option.detail} />
      {checked && !multiple && <Icon name="check" tone="action" />}
    </Touchable>
  );
}
