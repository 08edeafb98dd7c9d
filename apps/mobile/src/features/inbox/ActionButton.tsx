import type { ReviewItem } from '@/data/review';
import { useTranslation } from '@/i18n';
import { Button } from '@/ui';
import type { ActionType, Reviewer } from './useReviewer';

interface ActionButtonProps {
  type: ActionType;
  item: ReviewItem;
  reviewer: Reviewer;
  comment?: string;
  primary?: boolean;
}

export function ActionButton({ type, item, reviewer, comment, primary }: ActionButtonProps) {
  const { t } = useTranslation('inbox');
  return (
    <Button
      variant={primary ? 'primary' : 'secondary'}
      label={t(`action.${type}`)}
      busy={reviewer.isBusy(type, item)}
      onPress={() => reviewer.act(type, [item], comment)}
    />
  );
}
