import type { Translation } from '../translation';

export const snapshot: Translation<'snapshot'> = {};
