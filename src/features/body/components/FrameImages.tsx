import { Image } from 'expo-image';
import { memo, useCallback, useLayoutEffect, useState } from 'react';

import { frames } from '../frames';
import { FRAME_COUNT } from '../turning';

/** How many small images load at a time. Mounting all of them at once drops frames from a drag. */
const MAX_PENDING_COUNT = 3;

const getStepsFromFront = (index: number) => Math.min(index, FRAME_COUNT - index);
/** Frame indices in the order that a drag from the front, in either direction, reaches them. */
const LOAD_ORDER = [...frames.keys()].sort((a, b) => getStepsFromFront(a) - getStepsFromFront(b));

interface FrameImageProps {
  index: number;
  resolution: 'small' | 'sharp';
  height: number;
  isHidden?: boolean;
  onDisplay: (index: number) => void;
}

const FrameImage = memo(function FrameImage({ index, resolution, height, isHidden, onDisplay }: FrameImageProps) {
  return (
    <Image
      source={frames[index][resolution]}
      alt=""
      contentFit="fill"
      loading="eager"
      draggable={false}
      priority={resolution === 'sharp' ? 'high' : 'normal'}
      style={{ position: 'absolute', top: index * height, width: '100%', height, opacity: isHidden ? 0 : 1 }}
      onDisplay={() => onDisplay(index)}
    />
  );
});

interface FrameImagesProps {
  restFrame: number;
  height: number;
  /** Receives, for each frame index, whether one of its images is loaded. */
  onLoadedChange: (isLoaded: boolean[]) => void;
}

/** The images in a `FrameStrip`. The sharp image of `restFrame` loads first, then a small image of every frame. */
export function FrameImages({ restFrame, height, onLoadedChange }: FrameImagesProps) {
  const [loadedSharpIndex, setLoadedSharpIndex] = useState<number>();
  const [loadedSmallIndices, setLoadedSmallIndices] = useState<ReadonlySet<number>>(new Set());
  const addLoadedSmallIndex = useCallback((index: number) => {
    setLoadedSmallIndices((indices) => new Set(indices).add(index));
  }, []);

  useLayoutEffect(() => {
    onLoadedChange(frames.map((_, index) => index === loadedSharpIndex || loadedSmallIndices.has(index)));
  }, [loadedSharpIndex, loadedSmallIndices, onLoadedChange]);

  const smallCount = loadedSharpIndex === undefined ? 0 : loadedSmallIndices.size + MAX_PENDING_COUNT;
  // The previous sharp image stays until the next one has loaded, since it may be the only image so far.
  const sharpIndices = [...new Set([loadedSharpIndex ?? restFrame, restFrame])];

  return (
    <>
      {LOAD_ORDER.slice(0, smallCount).map((index) => (
        <FrameImage
          key={index}
          index={index}
          resolution="small"
          height={height}
          // The background is transparent, so a small image's soft edge would show around the sharp one.
          isHidden={index === loadedSharpIndex}
          onDisplay={addLoadedSmallIndex}
        />
      ))}
      {sharpIndices.map((index) => (
        <FrameImage key={index} index={index} resolution="sharp" height={height} onDisplay={setLoadedSharpIndex} />
      ))}
    </>
  );
}
