import type { PlannedMember } from '@/data/schedule';
import { useTranslation } from '@/i18n';
import { MultiSelect } from '@/ui';

interface PeopleFieldProps {
  members: readonly PlannedMember[];
  value: readonly string[] | undefined;
  onChange: (membershipIds: string[]) => void;
  error?: string;
}

export function PeopleField({ members, value, onChange, error }: PeopleFieldProps) {
  const { t } = useTranslation('schedule');
  return (
    <MultiSelect
      people
      label={t('people.label')}
      placeholder={t('people.choose')}
      searchLabel={t('filter.search')}
      options={members.map(({ membershipId, name }) => ({ value: membershipId, label: name }))}
      value={value}
      onChange={onChange}
      error={error}
    />
  );
}
