import * as z from 'zod/mini';

import { PROJECT_STATUSES } from '~/lib/projects/project';

export const MIN_EYE_HEIGHT_M = 0.5;
export const MAX_EYE_HEIGHT_M = 100;

export const eyeHeightSchema = z.number().check(z.gte(MIN_EYE_HEIGHT_M), z.lte(MAX_EYE_HEIGHT_M));

/** A missing or invalid stored value takes its default and leaves the other settings intact. */
export const settingsSchema = z.object({
  disclaimerAccepted: z.catch(z.boolean(), false),
  units: z.catch(z.literal('metric'), 'metric'),
  distanceUnit: z.catch(z.enum(['m', 'km']), 'km'),
  mapFilter: z.catch(z.enum(['public', 'own', 'both']), 'both'),
  mapStatuses: z.catch(z.array(z.enum(PROJECT_STATUSES)), [...PROJECT_STATUSES]),
  eyeHeightM: z.catch(eyeHeightSchema, 1.6),
  appearance: z.catch(z.enum(['system', 'light', 'dark']), 'system'),
  language: z.catch(z.enum(['system', 'en', 'sv']), 'system'),
  showsOccludedOutlines: z.catch(z.boolean(), true),
  showsNearbyProjects: z.catch(z.boolean(), false),
  /** The back camera's 35 mm equivalent focal length. `absent` means that its photos state none. */
  focalLength35Mm: z.catch(z.union([z.number(), z.enum(['unread', 'absent'])]), 'unread'),
  isAlignmentHintDismissed: z.catch(z.boolean(), false),
});

export type Settings = z.infer<typeof settingsSchema>;
