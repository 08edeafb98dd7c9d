import { create } from 'zustand';
import { useTranslation } from '@/i18n';
import { Actions } from './Actions';
import { Button } from './Button';
import type { Question } from './question';
import { Sheet } from './Sheet';
import { Text } from './Text';

const useAsked = create<{ asked?: Question & { resolve: (answer: boolean) => void } }>(() => ({}));

function answer(value: boolean) {
  useAsked.getState().asked?.resolve(value);
  useAsked.setState({ asked: undefined });
}

export function confirm(question: Question): Promise<boolean> {
  answer(false);
  return new Promise((resolve) => useAsked.setState({ asked: { ...question, resolve } }));
}

export function ConfirmHost() {
  const { t } = useTranslation();
  const { asked } = useAsked();
  if (!asked) return null;
  return (
    <Sheet title={asked.title} width={420} onClose={() => answer(false)}>
      <Text>{asked.message}</Text>
      <Actions>
        <Button label={asked.cancelLabel ?? t('action.cancel')} onPress={() => answer(false)} />
        <Button variant={asked.danger ? 'danger' : 'primary'} label={asked.confirmLabel} onPress={() => answer(true)} />
      </Actions>
    </Sheet>
  );
}
