import { Reason } from '@timekeeping/contract';
import type { Period } from '@timekeeping/rules';
import { type ReactNode, useState } from 'react';
import * as v from 'valibot';
import { useWorkspace } from '@/data/me';
import { answerTimesheet, type Timesheet } from '@/data/periods';
import { useFormat, useTranslation } from '@/i18n';
import {
  Actions,
  Banner,
  Button,
  Face,
  FormDialog,
  Row,
  Stack,
  Text,
  TextField,
  toast,
  useAttempt,
  useForm,
} from '@/ui';
import { AnswerMark, ApprovalMark } from './marks';
import { awaitsApproval } from './standing';
import { useApproval, useOwnIds } from './useApproval';

interface SheetProps {
  sheet: Timesheet;
  period: Period;
}

const Dispute = v.object({ comment: Reason });

/** The worker's word and the manager's, and the buttons for whichever the user is. */
export function Signatures({ timeZone, ...props }: SheetProps & { timeZone: string }) {
  const { t } = useTranslation('timesheets');
  const format = useFormat();
  const ownIds = useOwnIds();
  const { auditor } = useWorkspace();
  const { sheet } = props;

  const side = (label: string, mark: ReactNode, word: Timesheet['approval']) => (
    <Stack gap={4}>
      <Row justify="space-between">
        <Text strong>{label}</Text>
        {mark}
      </Row>
      {word && (
        <Text variant="small" tone="muted">
          {t(word.outdated ? 'signedOutdated' : 'signed', {
            name: word.by,
            time: format.dateTime(Date.parse(word.at), timeZone),
          })}
        </Text>
      )}
    </Stack>
  );

  return (
    <Face>
      {side(t('column.worker'), <AnswerMark sheet={sheet} />, sheet.answer)}
      {sheet.answer?.comment && <Text selectable>{t('quoted', { text: sheet.answer.comment })}</Text>}
      {side(t('column.manager'), <ApprovalMark sheet={sheet} />, sheet.approval)}
      {ownIds.includes(sheet.membershipId) && <Answer {...props} />}
      {!auditor && awaitsApproval(sheet, ownIds) && <Approve {...props} />}
    </Face>
  );
}

function Approve({ sheet, period }: SheetProps) {
  const { t } = useTranslation('timesheets');
  const { approve, busy, failure } = useApproval(sheet.companyId, period);
  return (
    <>
      {failure && <Banner kind="error" message={failure} />}
      <Actions>
        <Button variant="primary" icon="check" label={t('approve.one')} busy={busy} onPress={() => approve([sheet])} />
      </Actions>
    </>
  );
}

function Answer({ sheet: { membershipId, totals, answer }, period }: SheetProps) {
  const { t } = useTranslation('timesheets');
  const { run, busy, failure } = useAttempt();
  const [disputing, setDisputing] = useState(false);
  const about = { membershipId, totals, ...period };
  const form = useForm(Dispute, { comment: '' }, async ({ comment }) => {
    await answerTimesheet({ ...about, status: 'disputed', comment });
    toast.success(t('dispute.done'));
    setDisputing(false);
  });
  return (
    <>
      {failure && <Banner kind="error" message={failure} />}
      <Actions>
        <Button icon="flag" label={t('dispute.action')} onPress={() => setDisputing(true)} />
        {(answer?.status !== 'confirmed' || answer.outdated) && (
          <Button
            variant="primary"
            icon="check"
            label={t('confirm')}
            busy={busy}
            onPress={() => run(() => answerTimesheet({ ...about, status: 'confirmed' }))}
          />
        )}
      </Actions>
      <FormDialog
        open={disputing}
        title={t('dispute.title')}
        form={form}
        submitLabel={t('dispute.submit')}
        onClose={() => {
          setDisputing(false);
          form.reset({ comment: '' });
        }}
      >
        <TextField
          label={t('dispute.label')}
          hint={t('dispute.hint')}
          multiline
          maxLength={500}
          {...form.field('comment')}
        />
      </FormDialog>
    </>
  );
}
