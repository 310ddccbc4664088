import { useState } from 'react';
import { View } from 'react-native';

function createPlayer(source) {
  const listeners = new Set();
  return {
    source,
    playing: false,
    currentTime: 0,
    play() {
      this.playing = true;
    },
    pause() {
      this.playing = false;
    },
    addListener(name, callback) {
      const listener = { name, callback };
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    emit(name, event) {
      for (const listener of listeners) if (listener.name === name) listener.callback(event);
    },
  };
}

export function useVideoPlayer(source, setUp) {
  return useState(() => {
    const player = createPlayer(source);
    setUp?.(player);
    return player;
  })[0];
}

/** A test reaches the player through `getByTestId('video').props.player`. */
export const VideoView = (props) => <View testID="video" {...props} />;
