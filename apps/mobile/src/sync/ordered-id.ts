import { parse, v7 } from 'uuid';
import { newId } from '@/platform/ids';

/** It starts with the time, so the server adds a punch at the end of its indexes, however long they have grown. */
export const newOrderedId = (): string => v7({ random: parse(newId()) });
