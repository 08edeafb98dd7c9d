import { router } from 'expo-router';
import * as v from 'valibot';
import { parseServerAddress } from '@/data/server-address';
import { setServer } from '@/data/session';
import { useTranslation } from '@/i18n';
import { FormActions, TextField, useForm } from '@/ui';

/** Takes a server's address, or one of its links, which it then opens. */
export function ServerForm({ server, onChosen }: { server: string | null; onChosen: () => void }) {
  const { t } = useTranslation(['auth', 'common']);
  const Address = v.pipe(
    v.string(),
    v.transform(parseServerAddress),
    v.nonNullable(
      v.custom<ReturnType<typeof parseServerAddress>>(() => true),
      t('server.invalid'),
    ),
  );
  const form = useForm(v.object({ address: Address }), { address: server ?? '' }, ({ address }) => {
    setServer(address.server);
    onChosen();
    if (address.link) router.push({ pathname: `/${address.link.kind}`, params: { token: address.link.token } });
  });
  return (
    <>
      <TextField
        kind="url"
        label={t('server.label')}
        hint={t('server.hint')}
        placeholder={t('server.example')}
        {...form.field('address')}
      />
      <FormActions block form={form} submitLabel={t('common:action.continue')} />
    </>
  );
}
