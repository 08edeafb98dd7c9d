import { router } from 'expo-router';
import { useWorkspace, type Workspace } from '@/data/me';
import { useFormat, useTranslation } from '@/i18n';
import { Badge, Columns, Face, Figure, ListRow, Readout, Screen, Section, Text } from '@/ui';

const STARTS = [
  { key: 'team', icon: 'team' },
  { key: 'timesheets', icon: 'file' },
  { key: 'audit', icon: 'shield' },
  { key: 'reports', icon: 'chart' },
  { key: 'export', icon: 'export' },
] as const;

export function AuditorHome({ terms }: { terms: NonNullable<Workspace['auditor']> }) {
  const { t } = useTranslation(['auditor', 'nav']);
  const format = useFormat();
  const { companyName, branchName } = useWorkspace();
  const mark = (included: boolean) =>
    included ? (
      <Badge tone="action" icon="check" label={t('home.included')} />
    ) : (
      <Badge icon="hide" label={t('home.withheld')} />
    );

  return (
    <Screen title={t('home.title')} subtitle={companyName}>
      <Readout>
        <Figure label={t('home.lastDay')} value={format.date(terms.lastDate, 'withYear')} />
        <Text tone="muted">{t('home.readOnly')}</Text>
      </Readout>
      <Columns minWidth={340} gap={24}>
        <Section title={t('home.start')}>
          <Face rows>
            {STARTS.map(({ key, icon }) => (
              <ListRow
                key={key}
                icon={icon}
                title={t(`nav:place.${key === 'team' ? 'people' : key}`)}
                subtitle={t(`home.${key}`)}
                onPress={() => router.push(`/${key}`)}
              />
            ))}
          </Face>
        </Section>
        <Section title={t('home.terms')}>
          <Face rows>
            <ListRow
              title={terms.wholeCompany ? t('wholeCompany') : branchName}
              subtitle={t('home.scope')}
              trailing={mark(true)}
            />
            <ListRow title={t('coordinates')} subtitle={t('coordinatesHint')} trailing={mark(terms.seesCoordinates)} />
            <ListRow
              title={t('payrollDetails')}
              subtitle={t('payrollDetailsHint')}
              trailing={mark(terms.seesPayrollDetails)}
            />
          </Face>
        </Section>
      </Columns>
    </Screen>
  );
}
