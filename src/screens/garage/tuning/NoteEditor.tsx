import { debounce } from 'es-toolkit';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_NOTE_LENGTH } from '../../../../core/protocol/entities/garage';
import { TextField } from '../../../components/form/TextField';
import { useErrorToast } from '../../../components/overlays/ToastContext';

const SAVE_DEBOUNCE_MS = 600;

interface Props {
  initialNote: string;
  /** The function of the first render is used for as long as the editor is mounted. */
  onSave(note: string): Promise<void>;
}

/** Saves after a pause in typing, and on unmount. */
export function NoteEditor({ initialNote, onSave }: Props) {
  const { t } = useTranslation();
  const showError = useErrorToast();
  const [note, setNote] = useState(initialNote);
  const [scheduleSave] = useState(() =>
    debounce((text: string) => onSave(text).catch(showError), SAVE_DEBOUNCE_MS),
  );
  useEffect(() => () => scheduleSave.flush(), [scheduleSave]);

  return (
    <TextField
      label={t('garage.tuning.note')}
      hint={t('garage.tuning.noteHint')}
      value={note}
      maxLength={MAX_NOTE_LENGTH}
      multiline
      autoFocus
      onChange={text => {
        setNote(text);
        scheduleSave(text);
      }}
    />
  );
}
