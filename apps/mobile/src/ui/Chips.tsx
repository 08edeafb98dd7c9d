import type { ViewProps } from 'react-native';
import { toggled } from './choices';
import { Icon } from './Icon';
import { choiceKeys, choiceTabStop } from './keyboard/keys';
import { Lamp, type LampState } from './Lamp';
import { Row } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { mix, radius, size, useTheme } from './theme';

interface ChipOption<Value> {
  value: Value;
  label: string;
  count?: number;
  lamp?: LampState;
}

interface GroupProps<Value> {
  /** Names the group for screen readers. Wrap it in a `Field` to show a label. */
  label: string;
  options: readonly ChipOption<Value>[];
}

type Key = string | number;

export function Chips<Value extends Key>({
  label,
  options,
  value,
  onChange,
}: GroupProps<Value> & { value: Value | null | undefined; onChange: (value: NoInfer<Value>) => void }) {
  const stop = options.find((option) => option.value === value) ?? options[0];
  return (
    <Row wrap role="radiogroup" aria-label={label} {...choiceKeys}>
      {options.map((option) => (
        <Chip
          key={option.value}
          kind="radio"
          {...choiceTabStop(option === stop)}
          option={option}
          checked={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}

export function MultiChips<Value extends Key>({
  label,
  options,
  value,
  onChange,
}: GroupProps<Value> & { value: readonly Value[]; onChange: (value: NoInfer<Value>[]) => void }) {
  return (
    <Row wrap role="group" aria-label={label}>
      {options.map((option) => (
        <Chip
          key={option.value}
          kind="checkbox"
          option={option}
          checked={value.includes(option.value)}
          onPress={() => onChange(toggled(value, option.value))}
        />
      ))}
    </Row>
  );
}

interface ChipProps extends Pick<ViewProps, 'tabIndex'> {
  kind: 'radio' | 'checkbox';
  option: ChipOption<Key>;
  checked: boolean;
  onPress: () => void;
}

function Chip({ kind, option: { label, count, lamp }, checked, ...props }: ChipProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      role={kind}
      aria-checked={checked}
      {...props}
      fill={checked ? mix(colors.face, colors.action, 0.12) : colors.face}
      style={{
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 6,
        minHeight: size.target,
        minWidth: 52,
        maxWidth: '100%',
        // The thicker border marks the choice without colour; the padding makes up for it.
        borderWidth: checked ? 2 : 1,
        paddingHorizontal: checked ? 11 : 12,
        borderRadius: radius.face,
        borderColor: checked ? colors.action : colors.line,
        outlineOffset: 2,
      }}
    >
      {lamp ? (
        <Lamp state={lamp} size={12} bare />
      ) : (
        kind === 'checkbox' && checked && <Icon name="check" size={14} tone="action" />
      )}
      <Text variant="small" strong tone={checked ? 'action' : 'text'}>
        {label}
      </Text>
      {count !== undefined && (
        <Text variant="small" mono tone={checked ? 'action' : 'muted'}>
          {count}
        </Text>
      )}
    </Touchable>
  );
}
