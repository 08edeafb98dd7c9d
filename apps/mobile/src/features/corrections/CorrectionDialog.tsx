import type { DayKey } from '@/data/record';
import { type ShownDay, useShownDay } from '@/features/record/useShownDay';
import { deviceTimeZone, useFormat, useTranslation } from '@/i18n';
import { Banner, Button, Dialog, Face, FormDialog, QueryView, Row, Text, TextField } from '@/ui';
import { ADDITIONS, linesFor } from './additions';
import { ChangePreview } from './ChangePreview';
import { DraftLine } from './DraftLine';
import { useCorrectionForm } from './useCorrectionForm';

interface Opening {
  /** Opens with this punch's time ready to change. */
  punchId?: string;
  onClose: () => void;
}

/** Requests a correction of one's own day, or corrects someone else's. */
export function CorrectionDialog({ membershipId, date, ...opening }: DayKey & Opening) {
  const { t } = useTranslation('corrections');
  const { query, day } = useShownDay({ membershipId, date });
  if (day) return <CorrectionForm day={day} {...opening} />;
  return (
    <Dialog title={t('title')} onClose={opening.onClose}>
      <QueryView query={query}>{() => null}</QueryView>
    </Dialog>
  );
}

function CorrectionForm({ day, punchId, onClose }: Opening & { day: ShownDay }) {
  const { t } = useTranslation(['corrections', 'common']);
  const format = useFormat();
  const { form, draft, setDraft, submitted, outcome, estimated } = useCorrectionForm(day, punchId, onClose);
  const { own, record, date, timeZone } = day;
  const zone = timeZone !== deviceTimeZone() && timeZone.replaceAll('_', ' ');
  const about = [!own && record?.member.name, format.date(date), zone];

  return (
    <FormDialog
      title={t(own ? 'requestTitle' : 'title')}
      subtitle={about.filter(Boolean).join(' · ')}
      submitLabel={t(own ? 'send' : 'save')}
      form={form}
      width={560}
      onClose={onClose}
    >
      {record?.locked && <Banner icon="lock" message={t('locked')} />}
      {day.punches.length > 0 && (
        <Text variant="small" tone="muted">
          {t('howTo')}
        </Text>
      )}
      {draft.length > 0 && (
        <Face rows>
          {draft.map((line) => (
            <DraftLine
              key={line.key}
              day={day}
              line={line}
              submitted={submitted}
              onChange={(changed) => setDraft(draft.flatMap((each) => (each === line ? (changed ?? []) : each)))}
            />
          ))}
        </Face>
      )}
      <Row wrap>
        {ADDITIONS.map((addition) => (
          <Button
            key={addition}
            icon="plus"
            label={t(`addition.${addition}`)}
            aria-label={t(`add.${addition}`)}
            onPress={() => setDraft([...draft, ...linesFor(addition, draft, day)])}
            style={{ flexGrow: 1, paddingHorizontal: 8 }}
          />
        ))}
      </Row>
      {outcome && <ChangePreview outcome={outcome} timeZone={timeZone} />}
      {estimated && (
        <Text variant="small" tone="muted">
          {t(own ? 'estimateOwn' : 'estimate')}
        </Text>
      )}
      <TextField
        label={t('common:word.reason')}
        hint={t(own ? 'reasonHintOwn' : 'reasonHint')}
        multiline
        maxLength={500}
        {...form.field('reason')}
      />
    </FormDialog>
  );
}
