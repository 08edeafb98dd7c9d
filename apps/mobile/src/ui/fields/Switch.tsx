import { Icon } from '../Icon';
import { Stack } from '../layout';
import { radius, useTheme } from '../theme';
import { Toggle, type ToggleProps } from './Toggle';

export function Switch(props: ToggleProps) {
  const { colors } = useTheme();
  const on = props.value;
  return (
    <Toggle {...props} kind="switch">
      <Stack
        padding={3}
        align={on ? 'flex-end' : 'flex-start'}
        style={{
          width: 48,
          borderRadius: radius.face,
          borderWidth: 1,
          borderColor: on ? colors.action : colors.edge,
          backgroundColor: on ? colors.action : colors.ground,
        }}
      >
        <Stack
          align="center"
          justify="center"
          style={{
            width: 20,
            height: 20,
            borderRadius: radius.mark,
            backgroundColor: on ? colors.onTone : colors.edge,
          }}
        >
          {on && <Icon name="check" size={14} tone="action" />}
        </Stack>
      </Stack>
    </Toggle>
  );
}
