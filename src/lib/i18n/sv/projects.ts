import type { Translation } from '../translation';

export const projects: Translation<'projects'> = {};
