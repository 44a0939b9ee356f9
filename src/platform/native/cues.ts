import TextToSpeech from '@mhpdev/react-native-speech';
import {Platform, Vibration} from 'react-native';
import type {Haptics, Speech} from '../cues';

/** Android alternates pause and vibration. iOS lists the pauses between pulses of a fixed length. */
const VIBRATION_PATTERNS_MS =
  Platform.OS === 'ios'
    ? {short: [0], double: [0, 600], long: [0, 400, 400]}
    : {short: [0, 120], double: [0, 150, 120, 150], long: [0, 700]};

/** A missing speech engine must not interrupt a ride. */
function ignoreSpeechError(): void {}

export const speech: Speech = {
  speak(text) {
    // Cues are English, whatever the phone's language.
    TextToSpeech.speak(text, {ducking: true, language: 'en-US'}).catch(
      ignoreSpeechError,
    );
  },
  stop() {
    TextToSpeech.stop().catch(ignoreSpeechError);
  },
};

export const haptics: Haptics = {
  vibrate: pattern => Vibration.vibrate(VIBRATION_PATTERNS_MS[pattern]),
};
