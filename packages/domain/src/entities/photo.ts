import type { TenantEntity } from './base';

/**
 * Decides who may read a photo. `subjectId` is the participant's id for
 * `participant`, `contact` and `restriction`, the `userId` for `member`, and
 * the `orgId` for `organisation`.
 */
export interface PhotoSubject {
  subjectType: 'participant' | 'contact' | 'restriction' | 'member' | 'organisation';
  subjectId: string;
}

export interface Photo extends TenantEntity, PhotoSubject {
  jpegBase64: string;
}
