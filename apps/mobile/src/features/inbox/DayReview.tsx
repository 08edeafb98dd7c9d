import { useState } from 'react';
import { usePreview } from '@/data/corrections';
import type { DayRecord } from '@/data/record';
import { actionsOf, type ReviewItem, useDayReview } from '@/data/review';
import { ChangePreview, outcomeOf } from '@/features/corrections/ChangePreview';
import { useTranslation } from '@/i18n';
import { useOnSettled } from '@/sync';
import { Actions, Button, Face, Section, Stack, TextField } from '@/ui';
import { ActionButton } from './ActionButton';
import { Evidence, KindBadge } from './Evidence';
import { Failures } from './Failures';
import { type Reviewer, useReviewer } from './useReviewer';

interface DayReviewProps {
  record: DayRecord;
  onCorrect: ((punchId?: string) => void) | undefined;
}

/** What awaits the manager on one day. */
export function DayReview({ record, onCorrect }: DayReviewProps) {
  const { t } = useTranslation('inbox');
  const reviewer = useReviewer();
  const key = { membershipId: record.member.membershipId, date: record.date };
  const review = useDayReview(key, record.can.review);
  const items = review.data?.items ?? [];
  useOnSettled(() => review.isEnabled && review.refetch());

  return (
    <>
      <Failures reviewer={reviewer} />
      {items.length > 0 && (
        <Section title={t('toReview')}>
          <Face rows role="list" aria-label={t('toReview')}>
            {items.map((item) => (
              <ItemCard key={item.key} item={item} reviewer={reviewer} onCorrect={onCorrect} />
            ))}
          </Face>
        </Section>
      )}
    </>
  );
}

function ItemCard({
  item,
  reviewer,
  onCorrect,
}: Pick<DayReviewProps, 'onCorrect'> & { item: ReviewItem; reviewer: Reviewer }) {
  const { t } = useTranslation('inbox');
  const [comment, setComment] = useState('');
  const { kind, request, punches } = item;
  const preview = usePreview(item.membershipId, request).data;
  const actions = actionsOf(item).filter((type) => type !== 'approve' || !preview?.obstacle);

  return (
    <Stack role="listitem" gap={8} padding={16}>
      <KindBadge kind={kind} />
      <Evidence item={item} />
      {preview && <ChangePreview outcome={outcomeOf(preview)} timeZone={item.timeZone} />}
      {request && <TextField label={t('comment')} maxLength={500} value={comment} onChange={setComment} />}
      <Actions>
        {!request && onCorrect && (
          <Button
            variant="quiet"
            label={t('byHand')}
            onPress={() => onCorrect(kind === 'missing_punch' ? undefined : punches[0]?.id)}
          />
        )}
        {actions
          .map((type, index) => (
            <ActionButton
              key={type}
              type={type}
              item={item}
              reviewer={reviewer}
              comment={comment}
              primary={index === 0}
            />
          ))
          .reverse()}
      </Actions>
    </Stack>
  );
}
