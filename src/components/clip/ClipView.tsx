import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import type { Clip } from '@/data/media-types';

import { ClipLayer } from './ClipLayer';
import { ClipVideo, type Seek } from './ClipVideo';

export interface ClipViewProps {
  clip: Clip;
  /** Plays once before `clip`, which is loaded meanwhile so that the join is seamless. */
  entry?: Clip;
  /** What `clip` will be next, so that it can be loaded beforehand. */
  next?: { clip: Clip; mirrored: boolean };
  /** What a screen reader says of it. */
  label: string;
  /** Whether `clip` repeats, as it does by default, or rests on its last frame. */
  loop?: boolean;
  mirrored?: boolean;
  paused?: boolean;
  rate?: number;
  /** Where to start, and to jump whenever its `id` changes. Times count from the start of the entry, if there is one. */
  seek?: Seek;
  /** The playback time, about ten times a second while playing. */
  onTime?: (seconds: number) => void;
  /** `clip` has played through. A looping clip never ends. */
  onEnd?: () => void;
  /** A square of its parent's width, unless this gives it another size. */
  style?: StyleProp<ViewStyle>;
}

interface Layer {
  key: string;
  clip: Clip;
  mirrored: boolean;
}

const FROM_START: Seek = { toSec: 0, id: 0 };
const SQUARE: ViewStyle = { width: '100%', aspectRatio: 1 };

function layerOf(part: 'entry' | 'main', clip: Clip, mirrored: boolean): Layer {
  return { key: JSON.stringify([part, clip.video, mirrored]), clip, mirrored };
}

/**
 * Plays a clip over its poster. Replacing a player's source blanks a frame, so each clip has its own layer, and there
 * are never more than two: the current one, over either the one it replaces or the one that follows it.
 */
export function ClipView({
  clip,
  entry,
  next,
  label,
  loop = true,
  mirrored = false,
  paused = false,
  rate = 1,
  seek = FROM_START,
  onTime,
  onEnd,
  style = SQUARE,
}: ClipViewProps) {
  const focused = useIsFocused();
  const mainLayer = layerOf('main', clip, mirrored);
  const entryLayer = entry && layerOf('entry', entry, mirrored);
  const entrySec = entry?.durationSec ?? 0;

  const take = `${entryLayer?.key} ${seek.id}`;
  const [enteredTake, setEnteredTake] = useState<string>();
  if (enteredTake !== undefined && enteredTake !== take) setEnteredTake(undefined);
  const finishEntry = () => setEnteredTake(take);

  const current = entryLayer && enteredTake !== take && seek.toSec < entrySec ? entryLayer : mainLayer;
  const [onScreen, setOnScreen] = useState<Layer>();
  const following = current === entryLayer ? mainLayer : next && layerOf('main', next.clip, next.mirrored);
  const beneath = onScreen?.key === current.key ? following : onScreen;
  const layers = beneath && beneath.key !== current.key ? [beneath, current] : [current];
  // A browser stops a video that moves in the tree, so the order is fixed and zIndex does the stacking.
  layers.sort((a, b) => (a.key < b.key ? -1 : 1));

  function playbackOf({ key }: Layer) {
    if (key === entryLayer?.key) return { seek, onTime, onEnd: finishEntry, onError: finishEntry };
    if (key !== mainLayer.key) return {};
    return {
      loop,
      seek: { id: seek.id, toSec: Math.max(0, seek.toSec - entrySec) },
      onTime: onTime && ((seconds: number) => onTime(entrySec + seconds)),
      onEnd,
    };
  }

  return (
    <View accessible role="img" aria-label={label} className="overflow-hidden bg-stage" style={style}>
      {layers.map((layer) => (
        <ClipLayer
          key={layer.key}
          poster={layer.clip.poster}
          mirrored={layer.mirrored}
          onTop={layer === current}
          onCover={() => setOnScreen(layer)}
        >
          {focused && (
            <ClipVideo clip={layer.clip} playing={layer === current && !paused} rate={rate} {...playbackOf(layer)} />
          )}
        </ClipLayer>
      ))}
    </View>
  );
}
