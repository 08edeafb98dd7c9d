import { catalogue } from './catalogue.ts';
import { switches } from './switches.ts';

export const workJobs = { ...catalogue, ...switches };
