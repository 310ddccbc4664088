import { Image } from 'expo-image';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { BundledFile } from '@/data/media-types';

interface ClipLayerProps {
  poster: BundledFile;
  mirrored: boolean;
  onTop: boolean;
  /** It is on top and its poster has been drawn, so whatever lies beneath can go. */
  onCover: () => void;
  children: ReactNode;
}

/** A poster beneath a video, which is transparent until it has a frame to show. */
export function ClipLayer({ poster, mirrored, onTop, onCover, children }: ClipLayerProps) {
  const [drawn, setDrawn] = useState(false);
  const cover = useEffectEvent(onCover);
  useEffect(() => {
    if (onTop && drawn) cover();
  }, [onTop, drawn]);

  return (
    <View
      aria-hidden
      style={[StyleSheet.absoluteFill, { zIndex: onTop ? 1 : 0, transform: [{ scaleX: mirrored ? -1 : 1 }] }]}
    >
      <Image
        source={poster}
        alt=""
        contentFit="contain"
        priority="high"
        loading="eager"
        style={StyleSheet.absoluteFill}
        onDisplay={() => setDrawn(true)}
        onError={() => setDrawn(true)}
      />
      {children}
    </View>
  );
}
