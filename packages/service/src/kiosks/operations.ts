import { pair } from './device.ts';
import { clearKeys, issueBadges, people, setPin } from './keys.ts';
import { create, list, revoke } from './manage.ts';
import { roster } from './roster.ts';
import { upload } from './upload.ts';

export const kiosks = { create, list, revoke, people, setPin, issueBadges, clearKeys, pair, roster, upload };
