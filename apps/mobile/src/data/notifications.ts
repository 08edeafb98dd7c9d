import { useMutation, useMutationState, useQuery } from '@tanstack/react-query';
import type { Inputs } from '@timekeeping/contract';
import { HOUR } from '@timekeeping/rules';
import { api, openApi, query } from './api';
import { useIsOnDevice } from './on-device';
import { queryClient } from './query-client';
import { useSession } from './session';

type Choice = Inputs['notifications']['choose'];

/** The channels of the server chosen on Sign-in. */
export function useChannels() {
  const { server } = useSession();
  const onDevice = useIsOnDevice();
  return useQuery({
    queryKey: ['channels', server],
    queryFn: () => openApi.notifications.offer(),
    enabled: server !== null && !onDevice,
    staleTime: HOUR,
  });
}

const choicesQuery = query.notifications.choices.queryOptions();
const mutationKey = query.notifications.choose.mutationKey();

/** A choice shows at once, and goes back if it cannot be saved. They are saved in order. */
export function useAlertChoices() {
  const saved = useQuery(choicesQuery);
  const save = useMutation({
    mutationKey,
    scope: { id: 'alert choices' },
    mutationFn: (choice: Choice) => api.notifications.choose(choice),
    onSuccess: (_, made) =>
      queryClient.setQueryData(
        choicesQuery.queryKey,
        (data) => data && { choices: data.choices.map((choice) => (choice.kind === made.kind ? made : choice)) },
      ),
  });
  const saving = useMutationState({
    filters: { mutationKey, status: 'pending' },
    select: ({ state }) => state.variables as Choice,
  });
  const shown = (choice: Choice) => saving.findLast(({ kind }) => kind === choice.kind) ?? choice;
  return { saved, shown, save };
}

export const addPushDevice = (device: Inputs['notifications']['addDevice']) => api.notifications.addDevice(device);
export const removePushDevice = () => api.notifications.removeDevice();
export const reportLanguage = (language: string) => api.notifications.reportLanguage({ language });
export const mailReset = (input: Inputs['notifications']['mailReset']) => openApi.notifications.mailReset(input);
