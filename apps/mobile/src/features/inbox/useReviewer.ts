import { type ReviewAction, type ReviewItem, useReview } from '@/data/review';
import { errorMessage, useFormat, useTranslation } from '@/i18n';
import { toast } from '@/ui';

export type ActionType = ReviewAction['type'];
export type Reviewer = ReturnType<typeof useReviewer>;

/** Acts on items, and words what came of it. */
export function useReviewer() {
  const { t } = useTranslation('inbox');
  const format = useFormat();
  const { mutateAsync, isPending, variables, data, error, reset } = useReview();

  // The employee reads this in the record's history.
  const reasonFor = ({ fix }: ReviewItem) => {
    if (!fix?.voids.length) return t('fixReason.add');
    return t(fix.adds.length > 0 ? 'fixReason.move' : 'fixReason.void');
  };

  /** Rejects if the server was not reached. What it refused is in `failures`. */
  async function send(type: ActionType, items: readonly ReviewItem[], comment?: string) {
    const outcomes = await mutateAsync({ action: { type, comment, reasonFor }, items });
    const count = outcomes.filter(({ ok }) => ok).length;
    if (count > 0) toast.success(t(`done.${type}`, { count }));
  }

  const refusals = (data ?? [])
    .filter(({ ok }) => !ok)
    .map((outcome) =>
      t('refusal', { name: outcome.item.name, date: format.date(outcome.item.date), message: errorMessage(outcome) }),
    );

  return {
    send,
    /** For a button, whose failure shows in `failures`. */
    act: (...what: Parameters<typeof send>) => void send(...what).catch(() => {}),
    isBusy: (type: ActionType, item?: ReviewItem) =>
      isPending && variables.action.type === type && (!item || variables.items.some(({ key }) => key === item.key)),
    failures: error ? [errorMessage(error)] : refusals,
    dismiss: reset,
  };
}
