import {
  getAvailableVoicesAsync,
  speak,
  stop as stopSpeech,
  type SpeechOptions,
  type Voice,
  type WebVoice,
} from 'expo-speech';

export interface SpeechService {
  /** Says the words in place of any that are still being said. It says nothing on a device with no English voice. */
  say(words: string): Promise<void>;
  stop(): Promise<void>;
}

/** A phone picks its own installed voice for a language. A browser may pick one on a server, so there one is named. */
async function findOfflineVoice(): Promise<SpeechOptions | undefined> {
  const voices: (Voice & Partial<WebVoice>)[] = await getAvailableVoicesAsync();
  const voice = voices.find(({ language, localService }) => language.startsWith('en') && localService !== false);
  return voice && { language: 'en', voice: voice.localService ? voice.identifier : undefined };
}

export function createSpeechService(): SpeechService {
  let voice: ReturnType<typeof findOfflineVoice> | undefined;
  let latestTurn = 0;

  function stop() {
    latestTurn += 1;
    return stopSpeech();
  }

  return {
    stop,
    async say(words) {
      const stopping = stop();
      const turn = latestTurn;
      const [options] = await Promise.all([(voice ??= findOfflineVoice()), stopping]);
      // With a session of its own, iOS lowers the user's music for the words and then restores it.
      if (options && turn === latestTurn) speak(words, { ...options, useApplicationAudioSession: false });
    },
  };
}
