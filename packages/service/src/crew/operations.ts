import { list } from './list.ts';
import { punch } from './punch.ts';

export const crew = { list, punch };
