import type { Period } from '@timekeeping/rules';
import { useWorkspace } from '@/data/me';
import type { Timesheet } from '@/data/periods';
import { useTranslation } from '@/i18n';
import { Banner, Button, Face, IconButton, Row, Text } from '@/ui';
import { having } from './standing';
import { useApproval, useOwnIds } from './useApproval';

interface ApprovalBarProps {
  period: Period;
  selected: readonly Timesheet[];
  /** What a phone, whose list has no heading, selects all of. */
  onSelectAll: (() => void) | undefined;
  onClear: () => void;
}

export function ApprovalBar({ period, selected, onSelectAll, onClear }: ApprovalBarProps) {
  const { t } = useTranslation(['timesheets', 'common']);
  const { approve, busy, failure } = useApproval(useWorkspace().companyId, period);
  const waiting = having(selected, 'unapproved', useOwnIds());
  return (
    <Face padding={8} gap={8} role="toolbar" aria-label={t('approve.toolbar')}>
      {failure && <Banner kind="error" message={failure} />}
      <Row wrap justify="flex-end">
        <Row gap={4} style={{ flexGrow: 1 }}>
          <IconButton icon="close" label={t('approve.clear')} onPress={onClear} />
          <Text strong>{t('common:form.chosen', { count: selected.length })}</Text>
          {onSelectAll && <Button variant="quiet" label={t('common:action.selectAll')} onPress={onSelectAll} />}
        </Row>
        {waiting.length === 0 ? (
          <Text tone="muted">{t('approve.nothing')}</Text>
        ) : (
          <Button
            variant="primary"
            icon="check"
            label={t('approve.some', { count: waiting.length })}
            busy={busy}
            onPress={() => approve(waiting, onClear)}
          />
        )}
      </Row>
    </Face>
  );
}
