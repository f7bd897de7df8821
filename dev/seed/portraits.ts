import { randomUUID } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import type { PhotoSubject } from '@kinlatch/domain/entities/photo';
import { normaliseText } from '@kinlatch/domain/text';
import sharp from 'sharp';
import { type Tenant, writeDocuments } from '../factories/organisations';
import { pickByHash } from './pick-by-hash';

const BACKGROUNDS = ['#FFE2C2', '#D6E7FF', '#E9DDFF', '#D5F0DC', '#FFDDE3', '#D3F0EE', '#FFF0B8'];
const SKIN_TONES = ['#F7D4B8', '#EBC09A', '#D9A273', '#B97A4F', '#96603A'];
const HAIR_COLORS = ['#231A16', '#3B2619', '#6B4226', '#14161C', '#A8642A'];
const SHIRT_COLORS = ['#F0705A', '#3B76D1', '#8A5CD6', '#2A9D8F', '#F2B035', '#C2456B'];

const FRINGE = '<path d="M27 44a23 24 0 0 1 46 0c-8-1-18-5-23-11-5 6-15 10-23 11z"/>';
const SIDE_PARTING = '<path d="M28 42a22 23 0 0 1 44 0l-5-8c-10 3-24 3-33 0z"/>';

export const HAIR_STYLES = {
  short: { back: '', front: SIDE_PARTING },
  long: { back: '<rect x="24" y="19" width="52" height="56" rx="24"/>', front: FRINGE },
  buns: { back: '<circle cx="27" cy="25" r="10"/><circle cx="73" cy="25" r="10"/>', front: FRINGE },
  curly: {
    back: '<circle cx="30" cy="36" r="10"/><circle cx="38" cy="24" r="11"/><circle cx="51" cy="20" r="11"/><circle cx="63" cy="25" r="11"/><circle cx="70" cy="36" r="10"/>',
    front: SIDE_PARTING,
  },
};
export type HairStyle = keyof typeof HAIR_STYLES;

function drawPortrait(name: string, hairStyle: HairStyle): string {
  const skin = pickByHash(SKIN_TONES, `skin ${name.split(' ').at(-1)}`);
  const hair = pickByHash(HAIR_COLORS, `hair ${name}`);
  const { back, front } = HAIR_STYLES[hairStyle];
  return `<svg xmlns="http://www.w3.org/2000/svg" width="320" height="320" viewBox="0 0 100 100">
    <rect width="100" height="100" fill="${pickByHash(BACKGROUNDS, name)}"/><g fill="${hair}">${back}</g>
    <ellipse cx="50" cy="102" rx="35" ry="26" fill="${pickByHash(SHIRT_COLORS, `shirt ${name}`)}"/>
    <g fill="${skin}"><rect x="43" y="62" width="14" height="19" rx="7"/><ellipse cx="50" cy="47" rx="21" ry="23"/>
    <circle cx="29" cy="49" r="4"/><circle cx="71" cy="49" r="4"/></g><g fill="${hair}">${front}</g>
    <g fill="#231A16"><circle cx="42" cy="48" r="2.4"/><circle cx="58" cy="48" r="2.4"/></g>
    <path d="M43 57q7 6 14 0" fill="none" stroke="#231A16" stroke-width="2.2" stroke-linecap="round"/></svg>`;
}

/** The JPEG in portraits/ that has the person's first name, or else a drawn face, in base64. */
export async function getPortraitBase64(
  name: string,
  hairStyle: HairStyle = 'short',
): Promise<string> {
  const filePath = `dev/seed/portraits/${normaliseText(name).split(' ')[0]}.jpg`;
  const jpeg = existsSync(filePath)
    ? readFileSync(filePath)
    : await sharp(Buffer.from(drawPortrait(name, hairStyle)))
        .jpeg()
        .toBuffer();
  return jpeg.toString('base64');
}

export interface PortraitRequest extends PhotoSubject {
  name: string;
  hairStyle: HairStyle;
}

/** Stores the portraits and returns their photo ids, in order. */
export async function createPortraits(org: Tenant, requests: PortraitRequest[]): Promise<string[]> {
  const photos = await Promise.all(
    requests.map(async ({ name, hairStyle, ...subject }) => ({
      id: randomUUID(),
      orgId: org.orgId,
      ...subject,
      jpegBase64: await getPortraitBase64(name, hairStyle),
    })),
  );
  await writeDocuments(org, 'photos', photos);
  return photos.map(({ id }) => id);
}
