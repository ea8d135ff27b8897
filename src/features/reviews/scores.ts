import type { Schemas } from '@api/types';
import type { SCORES } from '@components/ui';

export type Score = (typeof SCORES)[number];

/** Who is reviewed, which decides what each face means. */
export type ReviewTargetType = Schemas['ReviewTargetType'];
