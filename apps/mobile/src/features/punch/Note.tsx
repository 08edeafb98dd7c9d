import { NOTE_MAX_LENGTH } from '@timekeeping/contract';
import { useState } from 'react';
import { useTranslation } from '@/i18n';
import { Button, Dialog, Icon, size, Text, TextField, Touchable } from '@/ui';
import type { ShiftNote } from './use-note';

export function NoteField({ note, autoFocus }: { note: ShiftNote; autoFocus?: boolean }) {
  const { t } = useTranslation('punch');
  return (
    <TextField
      multiline
      autoFocus={autoFocus}
      label={t('note.label')}
      placeholder={t('note.placeholder')}
      hint={t(note.forNextShift ? 'note.hintOff' : 'note.hintOn')}
      error={note.error && t('note.notSaved', { reason: note.error })}
      maxLength={NOTE_MAX_LENGTH}
      value={note.text}
      onChange={note.change}
      onBlur={note.finish}
    />
  );
}

/** On a phone the keyboard and the tracks would leave the field no room, so it opens in a sheet. */
export function NoteRow({ note }: { note: ShiftNote }) {
  const { t } = useTranslation(['punch', 'common']);
  const [editing, setEditing] = useState(false);
  function close() {
    setEditing(false);
    note.finish();
  }
  return (
    <>
      <Touchable
        onPress={() => setEditing(true)}
        accessibilityHint={t('note.edit')}
        style={{ flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: size.target, paddingHorizontal: 16 }}
      >
        <Icon name={note.error ? 'warning' : 'note'} tone={note.error ? 'error' : 'muted'} />
        <Text grow numberOfLines={1} strong={!note.text} tone={note.text ? 'text' : 'action'}>
          {note.text || t('note.add')}
        </Text>
        <Icon name={note.text ? 'edit' : 'plus'} size={18} tone="action" />
      </Touchable>
      <Dialog
        open={editing}
        title={t('note.title')}
        onClose={close}
        footer={<Button variant="primary" label={t('common:action.done')} onPress={close} />}
      >
        <NoteField note={note} autoFocus />
      </Dialog>
    </>
  );
}
