import { Icon } from '../Icon';
import { Stack } from '../layout';
import { radius, useTheme } from '../theme';
import { Toggle, type ToggleProps } from './Toggle';

export function CheckMark({ checked }: { checked: boolean | 'mixed' }) {
  const { colors } = useTheme();
  return (
    <Stack
      align="center"
      justify="center"
      style={{
        width: 20,
        height: 20,
        borderRadius: radius.mark,
        borderWidth: 1.5,
        borderColor: checked ? colors.action : colors.edge,
        backgroundColor: checked ? colors.action : colors.face,
      }}
    >
      {checked && <Icon name={checked === 'mixed' ? 'minus' : 'check'} size={15} tone="onTone" />}
    </Stack>
  );
}

export function Checkbox(props: ToggleProps) {
  return (
    <Toggle {...props} kind="checkbox">
      <CheckMark checked={Boolean(props.value)} />
    </Toggle>
  );
}
