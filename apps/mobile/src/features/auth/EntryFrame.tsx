import type { ReactNode } from 'react';
import { LanguageButton } from '@/features/settings/LanguageChoice';
import { useTranslation } from '@/i18n';
import { Logo, Readout, Row, Screen, Stack, Text, useIsSplit, useIsWide } from '@/ui';
import { Dial } from './Dial';

function Brand() {
  const { t } = useTranslation();
  return (
    <Row wrap gap={0} justify="space-between">
      <Row gap={12}>
        <Logo size={40} />
        <Text variant="heading">{t('appName')}</Text>
      </Row>
      <LanguageButton />
    </Row>
  );
}

/** The frame of the screens that come before a workspace. */
export function EntryFrame({ title, subtitle, children }: { title: string; subtitle?: string; children: ReactNode }) {
  const { t } = useTranslation('auth');
  const split = useIsSplit();
  return (
    <Row grow gap={0} align="stretch">
      {split && (
        <Readout role="banner" justify="space-between" style={{ width: '42%', borderRadius: 0, borderWidth: 0 }}>
          <Stack padding={12}>
            <Brand />
          </Stack>
          <Stack align="center">
            <Dial />
          </Stack>
          <Stack padding={12} gap={4}>
            <Text variant="title">{t('tagline')}</Text>
            <Text tone="muted">{t('pitch')}</Text>
          </Stack>
        </Readout>
      )}
      <Screen bare title={title} width="narrow">
        <Stack gap={16} justify={useIsWide() ? 'center' : 'flex-start'} style={{ flexGrow: 1 }}>
          {!split && (
            <Readout>
              <Brand />
            </Readout>
          )}
          <Stack gap={4} style={{ marginTop: 8 }}>
            <Text variant="title" role="heading" aria-level={1}>
              {title}
            </Text>
            {subtitle ? <Text tone="muted">{subtitle}</Text> : null}
          </Stack>
          {children}
        </Stack>
      </Screen>
    </Row>
  );
}
