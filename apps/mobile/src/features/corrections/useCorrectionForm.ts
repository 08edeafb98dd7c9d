import { NewCorrection } from '@timekeeping/contract';
import { useRef, useState } from 'react';
import * as v from 'valibot';
import { correctDirectly, proposalOf, usePreview } from '@/data/corrections';
import { isRefusal } from '@/data/errors';
import { isStanding, type ShownDay } from '@/features/record/useShownDay';
import { useTranslation } from '@/i18n';
import { newId } from '@/platform/ids';
import { useOutbox } from '@/sync';
import { toast, useForm } from '@/ui';
import { linesFor } from './additions';
import { outcomeOf } from './ChangePreview';
import { changeOf, type DraftPunch, wallTimeOf, withLikelyDates } from './draft';
import { estimate } from './estimate';

const Fields = v.pick(NewCorrection, ['reason']);

function firstDraft(day: ShownDay, punchId: string | undefined): DraftPunch[] {
  const draft = day.punches.filter(isStanding).map((original) => ({
    key: original.id,
    type: original.type,
    original,
    wall: original.id === punchId ? wallTimeOf(original.at, day.timeZone) : undefined,
  }));
  if (draft.length === 0) return linesFor('shift', draft, day);
  const lacksOut = !punchId && day.record?.flags.includes('missing_punch');
  return lacksOut ? [...draft, ...linesFor('punch', draft, day)] : draft;
}

export function useCorrectionForm(day: ShownDay, punchId: string | undefined, onDone: () => void) {
  const { t } = useTranslation('corrections');
  const { requestCorrection } = useOutbox();
  const { membershipId, timeZone } = day;
  const [first] = useState(() => firstDraft(day, punchId));
  const [draft, setDraft] = useState(first);
  const [submitted, setSubmitted] = useState(false);
  const ids = useRef(new Map<string, string>()).current;

  const asked = changeOf(draft, timeZone, Date.now());
  const change = asked && asked.voids.length + asked.adds.length > 0 ? asked : null;
  const preview = usePreview(membershipId, change);
  const outcome = change && (preview.data ? outcomeOf(preview.data) : estimate(day, change, Date.now()));

  const form = useForm(Fields, { reason: '' }, async ({ reason }) => {
    if (!change) throw new Error(t(asked ? 'nothingChanged' : 'checkTimes'));
    if (outcome?.obstacle) throw new Error(t('notPossible'));
    const correction = { ...proposalOf(membershipId, change), reason };
    if (day.own) {
      await requestCorrection(correction);
    } else {
      // The same correction keeps its id, so that trying again after a lost reply cannot apply it twice.
      const content = JSON.stringify(correction);
      if (!ids.has(content)) ids.set(content, newId());
      await correctDirectly({ ...correction, id: ids.get(content) });
    }
    toast.success(t(day.own ? 'requestSaved' : 'saved'));
    onDone();
  });

  function submit() {
    setSubmitted(true);
    return form.submit();
  }

  return {
    form: { ...form, submit, dirty: form.dirty || draft !== first },
    draft,
    setDraft: (lines: DraftPunch[]) => setDraft(withLikelyDates(lines, timeZone)),
    submitted,
    outcome,
    estimated: !preview.data && preview.isError && !isRefusal(preview.error),
  };
}
