import masks from '@/data/body-masks.generated.json';
import { bodyPictures } from '@/data/body-pictures.generated';
import type { BodyMasks, BodyPicture, BundledFile, Media } from '@/data/media-types';
import { covers, media } from '@/data/media.generated';

export const mediaFor = (videoAsset: string): Media => media[videoAsset];
export const coverFor = (routineId: string): BundledFile => covers[routineId];
export const bodyPictureFor = (imageAsset: string): BodyPicture => bodyPictures[imageAsset];
export const bodyMasks: BodyMasks = masks;
