import { CheckMark } from '../fields/Checkbox';
import { Touchable } from '../Touchable';
import { size } from '../theme';

export function RowCheck({
  label,
  checked,
  onPress,
}: {
  label: string;
  checked: boolean | 'mixed';
  onPress: () => void;
}) {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      onPress={onPress}
      style={{ width: size.target, minHeight: size.target, alignItems: 'center', justifyContent: 'center' }}
    >
      <CheckMark checked={checked} />
    </Touchable>
  );
}
