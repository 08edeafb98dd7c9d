import type { Period } from '@timekeeping/rules';
import type { Timesheet } from '@/data/periods';
import { useTranslation } from '@/i18n';
import { Avatar, IconButton, Row, Stack, Text } from '@/ui';
import { TimesheetView } from './TimesheetView';

interface TimesheetPaneProps {
  sheet: Timesheet;
  period: Period;
  /** Everyone in order, and those of them whom the list shows. */
  sheets: readonly Timesheet[];
  listed: readonly Timesheet[];
  onOpen: (sheet: Timesheet) => void;
  onClose: () => void;
}

/** A timesheet beside the list, with the way to the next, so that a manager can work down it. */
export function TimesheetPane({ sheet, period, sheets, listed, onOpen, onClose }: TimesheetPaneProps) {
  const { t } = useTranslation(['timesheets', 'common']);
  // An approval takes a timesheet off the list of those to approve, and it still has neighbours there.
  const shown = new Set([...listed, sheet]);
  const queue = sheets.filter((each) => shown.has(each));
  const at = queue.indexOf(sheet);
  const [previous, next] = [queue[at - 1], queue[at + 1]];
  return (
    <>
      <Row gap={0}>
        <Avatar name={sheet.name} />
        <Stack grow gap={0} style={{ marginLeft: 12 }}>
          <Text variant="heading" role="heading" aria-level={2}>
            {sheet.name}
          </Text>
          <Text variant="small" tone="muted">
            {t('pane.place', { branch: sheet.branchName, number: at + 1, total: queue.length })}
          </Text>
        </Stack>
        <IconButton
          icon="chevronUp"
          label={t('pane.previous')}
          disabled={!previous}
          onPress={() => previous && onOpen(previous)}
        />
        <IconButton icon="chevronDown" label={t('pane.next')} disabled={!next} onPress={() => next && onOpen(next)} />
        <IconButton icon="close" label={t('common:action.close')} onPress={onClose} />
      </Row>
      <TimesheetView key={sheet.membershipId} membershipId={sheet.membershipId} period={period} />
    </>
  );
}
