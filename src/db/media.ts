import type { BodyPicture, BundledFile, Media } from '@/data/media-types';
import { bodyPictures, covers, media } from '@/data/media.generated';

export const mediaFor = (videoAsset: string): Media => media[videoAsset];
export const coverFor = (routineId: string): BundledFile => covers[routineId];
export const bodyPictureFor = (imageAsset: string): BodyPicture => bodyPictures[imageAsset];
