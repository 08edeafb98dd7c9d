import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { radius, size, type Tone, useTheme } from './theme';

interface IconButtonProps {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  onPress: () => void;
  tone?: Tone;
  outlined?: boolean;
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, tone, outlined, disabled }: IconButtonProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      disabled={disabled}
      fill={outlined ? colors.face : undefined}
      style={[
        {
          width: size.target,
          height: size.target,
          alignItems: 'center',
          justifyContent: 'center',
          borderRadius: radius.face,
        },
        outlined && { borderWidth: 1, borderColor: colors.edge },
      ]}
    >
      <Icon name={icon} tone={tone} />
    </Touchable>
  );
}
