import { useState } from 'react';
import { useWorkspace } from '@/data/me';
import { useFormat, useTranslation } from '@/i18n';
import { Button, Icon, OptionsDialog, Row, size, Text, Touchable } from '@/ui';
import { jobOption } from './offer';
import type { StintJob } from './useStintJob';

/** On Punch: the job being worked on, and the way to another. It keeps to one line, which a small phone can spare. */
export function JobRow({ job: { current, since, choices, suggestion, choose } }: { job: StintJob }) {
  const { t } = useTranslation('jobs');
  const format = useFormat();
  const { timeZone } = useWorkspace();
  const [picking, setPicking] = useState(false);
  const text = current?.name ?? (suggestion ? t('punch.suggested', { name: suggestion.job.name }) : t('punch.choose'));
  return (
    <Row gap={0}>
      <Touchable
        onPress={() => setPicking(true)}
        accessibilityHint={t('punch.hint')}
        style={{
          flex: 1,
          flexDirection: 'row',
          alignItems: 'center',
          gap: 12,
          minHeight: size.target,
          paddingHorizontal: 16,
        }}
      >
        <Icon name="job" tone="muted" />
        <Text grow strong numberOfLines={1} tone={current || suggestion ? 'text' : 'action'}>
          {text}
        </Text>
        {current && (
          <Text variant="small" tone="muted">
            {since === null ? t('punch.next') : t('punch.since', { time: format.time(since, timeZone) })}
          </Text>
        )}
        <Icon name="switch" size={18} tone="action" />
      </Touchable>
      {suggestion && (
        <Button
          variant="quiet"
          icon="check"
          label={t('punch.accept')}
          aria-label={t('punch.acceptNamed', { name: suggestion.job.name })}
          onPress={suggestion.accept}
        />
      )}
      {picking && (
        <OptionsDialog<string | null>
          title={t('job')}
          options={[...choices.map(jobOption), { value: null, label: t('none') }]}
          chosen={[current?.id ?? null]}
          onPick={(jobId) => {
            setPicking(false);
            choose(jobId);
          }}
          onClose={() => setPicking(false)}
        />
      )}
    </Row>
  );
}
