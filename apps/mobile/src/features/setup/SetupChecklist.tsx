import { router } from 'expo-router';
import { useState } from 'react';
import { useCompany, useSetupProgress } from '@/data/company';
import { useWorkspace } from '@/data/me';
import { useTranslation } from '@/i18n';
import { keyValue } from '@/platform/key-value';
import { Face, Icon, IconButton, ListRow, ProgressBar, Row, Stack, Text } from '@/ui';
import { BranchDialog } from './branches/BranchDialog';
import { InviteDialog } from './members/InviteDialog';
import { hiddenKeyOf, STEPS } from './steps';

type Step = (typeof STEPS)[number];

/** An admin's first steps. It shows nothing to anyone else, or once they are all taken. */
export function SetupChecklist() {
  const { companyId, companyRole } = useWorkspace();
  return companyRole === 'admin' ? <AdminChecklist key={companyId} /> : null;
}

function AdminChecklist() {
  const { t } = useTranslation('setup');
  const { companyId, branchId } = useWorkspace();
  const progress = useSetupProgress().data;
  const company = useCompany().data;
  const hiddenKey = hiddenKeyOf(companyId);
  const [hidden, setHidden] = useState(() => keyValue.get(hiddenKey) !== null);
  const [open, setOpen] = useState<Step>();
  if (!progress || !company || hidden) return null;

  const done = STEPS.filter((step) => progress[step]).length;
  const tally = t('checklist.progress', { done, total: STEPS.length });
  const close = () => setOpen(undefined);

  function take(step: Step) {
    if (step === 'rulesConfirmed') router.push('/workspace/policy');
    else if (step === 'punched') router.navigate('/');
    else setOpen(step);
  }

  function hide() {
    keyValue.set(hiddenKey, '1');
    setHidden(true);
  }

  return (
    <>
      {done < STEPS.length && (
        <Face rows>
          <Stack gap={8} style={{ paddingLeft: 16, paddingRight: 4, paddingTop: 8, paddingBottom: 16 }}>
            <Row>
              <Text grow variant="heading" role="heading" aria-level={2}>
                {t('checklist.title')}
              </Text>
              <IconButton icon="close" tone="muted" label={t('checklist.hide')} onPress={hide} />
            </Row>
            <Row gap={12} style={{ paddingRight: 12 }}>
              <Stack grow>
                <ProgressBar value={done / STEPS.length} label={tally} tone="success" />
              </Stack>
              <Text variant="small" tone="muted">
                {tally}
              </Text>
            </Row>
          </Stack>
          {STEPS.map((step, index) => (
            <ListRow
              key={step}
              title={t(`checklist.${step}.title`)}
              leading={<StepMark number={index + 1} done={progress[step]} />}
              {...(progress[step]
                ? { tone: 'muted', trailing: t('checklist.done') }
                : { subtitle: t(`checklist.${step}.detail`), onPress: () => take(step) })}
            />
          ))}
        </Face>
      )}
      {/* Outside the card, so that an invitation's link stays in view when it completes the list. */}
      {open === 'invited' && <InviteDialog company={company} onClose={close} />}
      {open === 'fenced' && (
        <BranchDialog
          fencing
          company={company}
          branch={company.branches.find(({ id }) => id === branchId)}
          onClose={close}
        />
      )}
    </>
  );
}

function StepMark({ number, done }: { number: number; done: boolean }) {
  return (
    <Stack aria-hidden align="center" style={{ width: 24 }}>
      {done ? (
        <Icon name="success" tone="success" />
      ) : (
        <Text mono strong tone="action">
          {number}
        </Text>
      )}
    </Stack>
  );
}
