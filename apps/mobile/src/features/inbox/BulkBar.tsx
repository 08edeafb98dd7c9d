import { Decision } from '@timekeeping/contract';
import { useState } from 'react';
import * as v from 'valibot';
import { actionsOf, type ReviewItem } from '@/data/review';
import { useTranslation } from '@/i18n';
import { Actions, Button, confirm, Face, FormDialog, IconButton, Row, Stack, Text, TextField, useForm } from '@/ui';
import type { ActionType, Reviewer } from './useReviewer';

interface BulkBarProps {
  items: ReviewItem[];
  reviewer: Reviewer;
  onClear: () => void;
  /** Missing once all are selected. */
  onSelectAll: (() => void) | undefined;
}

const ORDER: ActionType[] = ['reject', 'approve', 'fix', 'accept'];
const Comment = v.pick(Decision, ['comment']);

/** Each button takes the selected items that it fits, and says how many those are. */
export function BulkBar({ items, reviewer, onClear, onSelectAll }: BulkBarProps) {
  const { t } = useTranslation(['inbox', 'common']);
  const [deciding, setDeciding] = useState<'approve' | 'reject'>();
  const fitting = (type: ActionType) => items.filter((item) => actionsOf(item).includes(type));
  const offered = ORDER.filter((type) => fitting(type).length > 0);

  async function press(type: ActionType) {
    if (type === 'approve' || type === 'reject') return setDeciding(type);
    const count = fitting(type).length;
    const question = {
      title: t('confirmFix.title', { count }),
      message: t('confirmFix.message'),
      confirmLabel: t('bulk.fix', { count }),
    };
    if (type === 'accept' || (await confirm(question))) reviewer.act(type, items);
  }

  return (
    <Face padding={8} role="toolbar" aria-label={t('bulk.label')}>
      <Row wrap>
        <Row gap={4} style={{ flexGrow: 1 }}>
          <IconButton icon="close" label={t('bulk.clear')} onPress={onClear} />
          <Text strong>{t('common:form.chosen', { count: items.length })}</Text>
          {onSelectAll && <Button variant="quiet" label={t('bulk.all')} onPress={onSelectAll} />}
        </Row>
        <Stack style={{ flexGrow: 1, flexShrink: 1 }}>
          {offered.length === 0 && <Text tone="muted">{t('bulk.none')}</Text>}
          <Actions>
            {offered.map((type) => (
              <Button
                key={type}
                variant={type === offered.at(-1) ? 'primary' : 'secondary'}
                label={t(`bulk.${type}`, { count: fitting(type).length })}
                busy={reviewer.isBusy(type)}
                onPress={() => press(type)}
              />
            ))}
          </Actions>
        </Stack>
      </Row>
      {deciding && (
        <DecisionDialog
          type={deciding}
          items={fitting(deciding)}
          reviewer={reviewer}
          onClose={() => setDeciding(undefined)}
        />
      )}
    </Face>
  );
}

interface DecisionDialogProps extends Pick<BulkBarProps, 'items' | 'reviewer'> {
  type: 'approve' | 'reject';
  onClose: () => void;
}

function DecisionDialog({ type, items, reviewer, onClose }: DecisionDialogProps) {
  const { t } = useTranslation('inbox');
  const form = useForm(Comment, { comment: '' }, async ({ comment }) => {
    await reviewer.send(type, items, comment ?? undefined);
    onClose();
  });
  return (
    <FormDialog
      title={t(`decide.${type}`, { count: items.length })}
      submitLabel={t(`action.${type}`)}
      danger={type === 'reject'}
      form={form}
      onClose={onClose}
    >
      <TextField label={t('comment')} hint={t('commentHint')} multiline maxLength={500} {...form.field('comment')} />
    </FormDialog>
  );
}
