import { useMutation, useQuery } from '@tanstack/react-query';
import { errorMessage, useTranslation } from '@/i18n';
import { push } from '@/platform/push';
import { Switch } from '@/ui';
import { type DeviceSwitch, useDeviceSwitch } from './switches';

interface AllowedSwitchProps {
  name: DeviceSwitch;
  label: string;
  hint: string;
  apply: (on: boolean) => Promise<unknown>;
}

/** A switch that needs the system's leave to notify, and shows as off without it. */
export function AllowedSwitch({ name, label, hint, apply }: AllowedSwitchProps) {
  const { t } = useTranslation('notifications');
  const [wanted, setWanted] = useDeviceSwitch(name);
  const allowed = useQuery({ queryKey: ['may notify'], queryFn: () => push.isAllowed({ ask: false }), staleTime: 0 });
  const change = useMutation({
    async mutationFn(on: boolean) {
      if (on && !(await push.isAllowed({ ask: true }))) throw new Error(t(`blocked.${push.channel}`));
      await apply(on);
      setWanted(on);
    },
    onSettled: () => allowed.refetch(),
  });
  return (
    <Switch
      label={label}
      hint={hint}
      value={change.isPending ? change.variables : wanted && allowed.data !== false}
      disabled={change.isPending}
      error={change.error ? errorMessage(change.error) : undefined}
      onChange={change.mutate}
    />
  );
}
