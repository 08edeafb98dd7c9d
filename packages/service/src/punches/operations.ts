import { clock } from './clock.ts';
import { setNote } from './note.ts';
import { upload } from './upload.ts';

export const punches = { upload, setNote, clock };
