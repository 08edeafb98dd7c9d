import { useEffect, useEffectEvent, useState } from 'react';
import { useWorkspace } from '@/data/me';
import { errorMessage } from '@/i18n';
import { keyValue } from '@/platform/key-value';
import type { Standing } from './use-standing';

const SAVE_AFTER_MS = 1500;

interface Draft {
  /** The clock-in that it belongs to. Null before there is one. */
  punchId: string | null;
  text: string;
}

export type ShiftNote = ReturnType<typeof useNote>;

/** The shift's note. Each keystroke is kept on the device until the outbox has it, so closing the app loses nothing. */
export function useNote({ running, clock }: Standing) {
  const key = `note-draft ${useWorkspace().membershipId}`;
  const stored = (): Draft | null => JSON.parse(keyValue.get(key) ?? 'null');
  const [draft, setDraft] = useState(stored);
  const [error, setError] = useState<string>();
  const punchId = running?.stint.inId ?? null;

  function forget() {
    keyValue.remove(key);
    setDraft(null);
  }

  async function save() {
    const unsaved = stored();
    if (!unsaved?.punchId) return;
    try {
      await clock.setNote(unsaved.punchId, unsaved.text);
      if (stored()?.text === unsaved.text) keyValue.remove(key);
      setError(undefined);
    } catch (problem) {
      setError(errorMessage(problem));
    }
  }

  const saveLatest = useEffectEvent(save);
  useEffect(() => {
    if (!draft) return;
    const timer = setTimeout(saveLatest, SAVE_AFTER_MS);
    return () => clearTimeout(timer);
  }, [draft]);
  useEffect(() => () => void saveLatest(), []);

  return {
    text: draft?.punchId === punchId ? draft.text : (running?.note ?? ''),
    forNextShift: punchId === null,
    error,
    forget,
    change(text: string) {
      // What is left of an earlier shift's note goes to that shift first.
      if (stored()?.punchId !== punchId) save();
      setDraft({ punchId, text });
      keyValue.set(key, JSON.stringify({ punchId, text }));
    },
    /** The typed text stays in view until now, because saving trims the space after a word. */
    async finish() {
      await save();
      if (!stored()) setDraft(null);
    },
  };
}
