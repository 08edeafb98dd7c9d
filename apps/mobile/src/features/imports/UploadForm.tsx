import { IMPORT_KINDS, type ImportKind, MAX_IMPORT_BYTES } from '@timekeeping/contract';
import { useState } from 'react';
import type { Company } from '@/data/company';
import { saveTemplate, uploadImport } from '@/data/imports';
import { useWorkspace } from '@/data/me';
import { useTranslation } from '@/i18n';
import { pickFile } from '@/platform/pick-file';
import { Actions, Banner, Button, Chips, Columns, Face, Select, Text, useAttempt } from '@/ui';
import { onlyTeamAt } from '../setup/members/PlaceFields';
import { optionsOf } from '../setup/parts';

export function UploadForm({ company }: { company: Company }) {
  const { t } = useTranslation(['imports', 'setup', 'common']);
  const workspace = useWorkspace();
  const isAdmin = workspace.companyRole === 'admin';
  const kinds = IMPORT_KINDS.filter((one) => isAdmin || one !== 'members');
  const [kind, setKind] = useState<ImportKind>(isAdmin ? 'members' : 'shifts');
  const placeAt = (branchId: string) => ({ branchId, teamId: onlyTeamAt(company, branchId) });
  const [{ branchId, teamId }, setPlace] = useState(() => placeAt(workspace.branchId));
  const [upload, template] = [useAttempt(), useAttempt()];
  const failure = upload.failure ?? template.failure;

  async function send({ name: fileName, content: body }: { name: string; content: Blob }) {
    if (body.size > MAX_IMPORT_BYTES) throw new Error(t('form.tooLarge'));
    const query = { kind, branchId, fileName, ...(kind === 'members' && teamId && { teamId }) };
    await uploadImport({ params: { companyId: company.id }, query, body });
  }

  // Not every browser tells of a closed picker, so the button is busy only once there is a file.
  const choose = () =>
    pickFile().then(
      (file) => file && upload.run(() => send(file)),
      (error) => upload.run(() => Promise.reject(error)),
    );

  return (
    <Face gap={16}>
      <Chips
        label={t('form.kind')}
        options={kinds.map((value) => ({ value, label: t(`kind.${value}`) }))}
        value={kind}
        onChange={setKind}
      />
      <Text>{t(`form.about.${kind}`)}</Text>
      <Columns minWidth={220} gap={16}>
        <Select
          label={t('common:word.branch')}
          hint={
            kind === 'members'
              ? undefined
              : t('form.zone', { zone: company.branches.find(({ id }) => id === branchId)?.timeZone ?? '' })
          }
          options={optionsOf(company.branches)}
          value={branchId}
          onChange={(chosen: string) => setPlace(placeAt(chosen))}
        />
        {kind === 'members' && (
          <Select
            label={t('common:word.team')}
            noneLabel={t('setup:noTeam')}
            options={optionsOf(company.teams.filter((team) => team.branchId === branchId))}
            value={teamId}
            onChange={(chosen: string | null) => setPlace({ branchId, teamId: chosen })}
          />
        )}
      </Columns>
      <Text variant="small" tone="muted">
        {t('form.formats')}
      </Text>
      {failure && <Banner kind="error" message={failure} />}
      <Actions>
        <Button
          icon="download"
          label={t('form.template')}
          busy={template.busy}
          onPress={() => template.run(() => saveTemplate(kind))}
        />
        <Button variant="primary" icon="upload" label={t('form.choose')} busy={upload.busy} onPress={choose} />
      </Actions>
    </Face>
  );
}
