import type { ImportChoices } from '@timekeeping/contract';
import { chooseForImport, discardImport, type Import, startImport } from '@/data/imports';
import { translateSentence, useFormat, useTranslation } from '@/i18n';
import {
  Actions,
  Banner,
  Button,
  Columns,
  Face,
  Figure,
  ListRow,
  Loading,
  Readout,
  Section,
  Stack,
  Text,
  useAttempt,
} from '@/ui';
import { ColumnChoices } from './ColumnChoices';
import { Questions } from './Questions';
import { Sample } from './Sample';

/** A file that has been sent, and what importing it would do. */
export function Draft({ job, onStart }: { job: Import; onStart: () => void }) {
  const { t } = useTranslation('imports');
  const format = useFormat();
  const { run, busy, failure } = useAttempt();
  const { id, kind, preview, newCount } = job;
  const reading = job.status === 'reading';
  const isReady = !reading && preview?.problemCount === 0 && newCount > 0;
  const choose = (change: ImportChoices) => run(() => chooseForImport({ id, ...job.choices, ...change }));
  const choices = preview && { job, preview, disabled: reading || busy, onChoose: choose };

  return (
    <Stack gap={24}>
      <Stack>
        <Readout>
          <Stack gap={2}>
            <Text variant="heading" role="heading" aria-level={2}>
              {job.fileName}
            </Text>
            <Text
              variant="small"
              tone="muted"
            >{`${t(`kind.${kind}`)} · ${t(reading ? 'draft.reading' : 'draft.nothingYet')}`}</Text>
          </Stack>
          {preview ? (
            <Columns minWidth={80}>
              <Figure label={t('draft.new')} value={format.number(newCount)} />
              <Figure label={t('draft.known')} value={format.number(preview.knownCount)} />
              <Figure
                label={t('draft.problems')}
                value={format.number(preview.problemCount)}
                tone={preview.problemCount > 0 ? 'error' : undefined}
              />
            </Columns>
          ) : (
            <Loading />
          )}
        </Readout>
        {choices && <Questions {...choices} />}
        {preview && !reading && !isReady && (
          <Banner
            kind={preview.problemCount > 0 ? 'caution' : 'info'}
            message={t(preview.problemCount > 0 ? 'draft.mend' : 'draft.nothingNew')}
          />
        )}
        {failure && <Banner kind="error" message={failure} />}
        <Actions>
          <Button label={t('draft.discard')} onPress={() => run(() => discardImport({ id }))} />
          <Button
            variant="primary"
            label={
              isReady ? t(`draft.start.${kind}`, { count: newCount, number: format.number(newCount) }) : t('title')
            }
            disabled={!isReady}
            busy={busy || reading}
            onPress={() => run(() => startImport({ id }).then(onStart))}
          />
        </Actions>
      </Stack>
      {choices && (
        <Columns minWidth={380} gap={24}>
          {preview.problemCount > 0 ? (
            <Section
              title={t('draft.problems')}
              description={
                preview.problemCount > preview.problems.length
                  ? t('draft.firstProblems', { shown: preview.problems.length })
                  : t('draft.problemsHint')
              }
            >
              <Face rows>
                {preview.problems.map(({ line, message }) => (
                  <ListRow key={line} icon="warning" title={t('draft.line', { line })}>
                    <Text variant="small">{translateSentence(message)}</Text>
                  </ListRow>
                ))}
              </Face>
            </Section>
          ) : (
            newCount > 0 && <Sample kind={kind} rows={preview.sample} />
          )}
          <ColumnChoices {...choices} />
        </Columns>
      )}
    </Stack>
  );
}
