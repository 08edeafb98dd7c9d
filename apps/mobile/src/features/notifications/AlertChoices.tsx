import type { AlertKind, Channel } from '@timekeeping/contract';
import { useMe } from '@/data/me';
import { useAlertChoices } from '@/data/notifications';
import { errorMessage, useTranslation } from '@/i18n';
import { Banner, Dialog, Face, MultiChips, QueryView, Row, Stack, Text, useIsWide } from '@/ui';

const FOR_MANAGERS: AlertKind[] = ['correction_requested', 'timesheet_disputed', 'deletion_requested'];

export function AlertChoices({ channels, onClose }: { channels: Channel[]; onClose: () => void }) {
  const { t } = useTranslation('notifications');
  const { saved, shown, save } = useAlertChoices();
  const manages = useMe().data?.workspaces.some(({ companyRole }) => companyRole !== 'employee');
  const isWide = useIsWide();
  const Line = isWide ? Row : Stack;
  const options = channels.map((value) => ({ value, label: t(`channel.${value}`) }));
  return (
    <Dialog title={t('choices.title')} onClose={onClose}>
      <Text tone="muted">{t('choices.description')}</Text>
      {save.error && <Banner kind="error" title={t('notSaved')} message={errorMessage(save.error)} />}
      <QueryView query={saved}>
        {({ choices }) => (
          <Face rows>
            {choices
              .filter(({ kind }) => manages || !FOR_MANAGERS.includes(kind))
              .map(shown)
              .map(({ kind, channels: chosen }) => (
                <Line key={kind} gap={8} style={{ paddingHorizontal: 12, paddingVertical: isWide ? 8 : 12 }}>
                  <Stack grow={isWide}>
                    <Text>{t(`kind.${kind}`)}</Text>
                  </Stack>
                  <MultiChips
                    label={t(`kind.${kind}`)}
                    options={options}
                    value={chosen}
                    onChange={(next) => save.mutate({ kind, channels: next })}
                  />
                </Line>
              ))}
          </Face>
        )}
      </QueryView>
    </Dialog>
  );
}
