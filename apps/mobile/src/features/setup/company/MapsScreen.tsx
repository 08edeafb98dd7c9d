import { CompanyFields, MAP_PROVIDERS } from '@timekeeping/contract';
import * as v from 'valibot';
import { type Company, updateCompany } from '@/data/company';
import { useTranslation } from '@/i18n';
import { Banner, Chips, Face, Field, FormActions, TextField, toast, useForm } from '@/ui';
import { SectionScreen } from '../SectionScreen';
import { WithCompany } from '../WithCompany';

const MapsForm = v.pick(CompanyFields, ['mapProvider', 'mapboxToken']);

export function MapsScreen() {
  return (
    <SectionScreen section="maps">
      <WithCompany>
        {(company) => <MapChoice key={`${company.mapProvider} ${company.mapboxToken}`} company={company} />}
      </WithCompany>
    </SectionScreen>
  );
}

function MapChoice({ company: { id, mapProvider, mapboxToken } }: { company: Company }) {
  const { t } = useTranslation('setup');
  const form = useForm(MapsForm, { mapProvider, mapboxToken }, async (fields) => {
    await updateCompany({ companyId: id, ...fields });
    toast.success(t('saved'));
  });
  const chosen = form.values.mapProvider;

  function choose(provider: Company['mapProvider']) {
    form.set('mapProvider', provider);
    // An empty token is refused beside its field, and a hidden one must not stop the form.
    form.set('mapboxToken', provider === 'mapbox' ? (mapboxToken ?? '') : null);
  }

  return (
    <Face gap={16}>
      <Field label={t('maps.provider')}>
        <Chips
          label={t('maps.provider')}
          options={MAP_PROVIDERS.map((value) => ({ value, label: t(`maps.${value}.title`) }))}
          value={chosen}
          onChange={choose}
        />
      </Field>
      <Banner
        kind={chosen === 'none' ? 'info' : 'caution'}
        icon={chosen === 'none' ? 'shield' : 'show'}
        title={t(chosen === 'none' ? 'maps.private' : 'maps.shared')}
        message={t(`maps.${chosen}.privacy`)}
      />
      {chosen === 'mapbox' && (
        <TextField {...form.field('mapboxToken')} kind="code" label={t('maps.token')} hint={t('maps.tokenHint')} />
      )}
      <FormActions form={form} />
    </Face>
  );
}
