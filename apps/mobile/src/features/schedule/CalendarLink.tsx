import { useState } from 'react';
import { Linking, Platform } from 'react-native';
import { useWorkspace } from '@/data/me';
import { useCalendarLink } from '@/data/schedule';
import { useTranslation } from '@/i18n';
import { useDateOf } from '@/i18n/useDateOf';
import { Banner, Button, CopyField, confirm, Face, Icon, QueryView, Row, Text, toast, useAttempt } from '@/ui';

export function CalendarLink() {
  const { t } = useTranslation('schedule');
  const dateOf = useDateOf(useWorkspace().timeZone);
  const { link, make, revoke } = useCalendarLink();
  const [made, setMade] = useState<{ url: string; createdAt: string }>();
  const attempt = useAttempt();
  const makeLink = () => make().then(setMade);

  async function afterAsking(what: 'replace' | 'revoke', action: () => Promise<void>) {
    const question = { title: t(`calendar.${what}Title`), message: t('calendar.endsOldLink') };
    if (await confirm({ ...question, confirmLabel: t(`calendar.${what}`), danger: true })) attempt.run(action);
  }

  const subscribe = (url: string) =>
    Linking.openURL(url.replace(/^https?:/, 'webcal:')).catch(() => toast.error(t('calendar.openFailed')));

  const active = (createdAt: string) => (
    <>
      {made?.createdAt === createdAt ? (
        <>
          <CopyField label={t('calendar.link')} hint={t('calendar.linkHint')} value={made.url} />
          {/* Android has no calendar app that takes webcal: links. */}
          {Platform.OS !== 'android' && (
            <Button variant="primary" icon="external" label={t('calendar.open')} onPress={() => subscribe(made.url)} />
          )}
        </>
      ) : (
        <>
          <Text>{t('calendar.active', { date: dateOf(createdAt) })}</Text>
          <Text variant="small" tone="muted">
            {t('calendar.activeHint')}
          </Text>
        </>
      )}
      <Row wrap>
        <Button
          label={t('calendar.replace')}
          disabled={attempt.busy}
          onPress={() => afterAsking('replace', makeLink)}
        />
        <Button
          variant="danger"
          label={t('calendar.revoke')}
          disabled={attempt.busy}
          onPress={() => afterAsking('revoke', revoke)}
        />
      </Row>
    </>
  );

  return (
    <Face>
      <Row>
        <Icon name="calendar" tone="muted" />
        <Text variant="heading" role="heading" aria-level={2}>
          {t('calendar.title')}
        </Text>
      </Row>
      <QueryView query={link}>
        {({ createdAt }) =>
          createdAt ? (
            active(createdAt)
          ) : (
            <>
              <Text tone="muted">{t('calendar.pitch')}</Text>
              <Button
                icon="link"
                label={t('calendar.make')}
                busy={attempt.busy}
                onPress={() => attempt.run(makeLink)}
              />
            </>
          )
        }
      </QueryView>
      {attempt.failure ? <Banner kind="error" message={attempt.failure} /> : null}
    </Face>
  );
}
