import type { Translation } from '../translation';

export const compare: Translation<'compare'> = {};
