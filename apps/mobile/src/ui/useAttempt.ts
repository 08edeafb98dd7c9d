import { useMutation } from '@tanstack/react-query';
import { errorMessage } from '@/i18n';

/** For an action with no form: whether it is under way, and why it failed. */
export function useAttempt() {
  const { mutate, isPending, error } = useMutation({ mutationFn: (action: () => Promise<unknown>) => action() });
  return {
    run: (action: () => Promise<unknown>) => void (isPending || mutate(action)),
    busy: isPending,
    failure: error ? errorMessage(error) : undefined,
  };
}
