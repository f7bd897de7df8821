import { randomUUID } from 'node:crypto';
import type { PhotoSubject } from '@kinlatch/domain/entities/photo';
import type { PhotoChange } from '@kinlatch/domain/schemas/fields';
import type { OrgContext } from '../actions/context';
import { RefusalError } from '../actions/refusal-error';

const PHOTO_SIZE_PX = 480;
const MAX_INPUT_PIXELS = 4096 * 4096;
const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);

/** Re-encoding proves that the bytes are an image and drops metadata such as GPS coordinates. */
async function reencodeJpeg(jpegBase64: string): Promise<string> {
  const bytes = Buffer.from(jpegBase64, 'base64');
  if (!bytes.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) {
    throw new RefusalError('invalid_photo', 'jpegBase64 does not start with the JPEG signature');
  }
  // Loaded on demand, to keep the native library out of the cold start of check-in and pickup.
  const { default: sharp } = await import('sharp');
  try {
    const output = await sharp(bytes, { limitInputPixels: MAX_INPUT_PIXELS })
      .rotate()
      .resize(PHOTO_SIZE_PX, PHOTO_SIZE_PX, { fit: 'inside', withoutEnlargement: true })
      .jpeg({ quality: 78 })
      .toBuffer();
    return output.toString('base64');
  } catch {
    throw new RefusalError(
      'invalid_photo',
      `jpegBase64 is not a decodable JPEG of at most ${MAX_INPUT_PIXELS} pixels`,
    );
  }
}

/**
 * Applies `change` to a subject whose photo is `currentPhotoId`, and returns the resulting photo id.
 * The replaced photo is deleted only if it belongs to `subject`: a contact record may point to a member's photo.
 */
export async function applyPhotoChange(
  { store, orgId }: OrgContext,
  subject: PhotoSubject,
  currentPhotoId: string | null,
  change: PhotoChange,
): Promise<string | null> {
  if (change === null) {
    return currentPhotoId;
  }
  const current = currentPhotoId === null ? undefined : await store.get('photos', currentPhotoId);
  if (current?.subjectType === subject.subjectType && current.subjectId === subject.subjectId) {
    store.delete('photos', current.id);
  }
  if (change.kind === 'remove') {
    return null;
  }
  const id = randomUUID();
  store.set('photos', { id, orgId, ...subject, jpegBase64: await reencodeJpeg(change.jpegBase64) });
  return id;
}
