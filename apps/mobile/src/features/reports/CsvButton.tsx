import { useTranslation } from '@/i18n';
import { Button } from '@/ui';

export function CsvButton({ title, save }: { title: string; save: { isPending: boolean; mutate: () => void } }) {
  const { t } = useTranslation('reports');
  return (
    <Button
      variant="quiet"
      icon="download"
      label={t('show.file')}
      aria-label={t('show.fileOf', { title })}
      busy={save.isPending}
      onPress={() => save.mutate()}
    />
  );
}
