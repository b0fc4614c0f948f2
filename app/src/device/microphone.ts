import {
  AudioModule,
  getRecordingPermissionsAsync,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  type AudioRecorder,
  type RecordingOptions,
} from 'expo-audio';
import { clamp } from 'es-toolkit';
import { Platform } from 'react-native';
import { PLAYBACK_MODE } from './audio.ts';

export interface MicrophoneReading {
  /** On iOS, false once a call has taken the microphone. */
  isRecording: boolean;
  durationMs: number;
  /** From 0 to 1. */
  level: number;
}

export interface RunningTake {
  read: () => MicrophoneReading;
  /** Gives the URI of the recorded file. */
  stop: () => Promise<string>;
}

export interface Microphone {
  isAllowed: () => Promise<boolean>;
  /** Asks the parent, unless they have refused for good, and gives the answer. */
  askPermission: () => Promise<boolean>;
  start: () => Promise<RunningTake>;
}

// Three minutes of this are about 1.5 MB.
const SPEECH: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
};

const SILENCE_DECIBELS = -50;

export const phoneMicrophone: Microphone = {
  isAllowed: async () => (await getRecordingPermissionsAsync()).granted,
  askPermission: async () => (await requestRecordingPermissionsAsync()).granted,
  async start() {
    await setAudioModeAsync({ ...PLAYBACK_MODE, allowsRecording: true });
    const platformOptions = Platform.OS === 'ios' ? SPEECH.ios : SPEECH.android;
    const recorder = new AudioModule.AudioRecorder({ ...SPEECH, ...platformOptions });
    try {
      await recorder.prepareToRecordAsync(SPEECH);
      recorder.record();
    } catch (error) {
      await putAway(recorder);
      throw error;
    }
    return { read: () => readingOf(recorder), stop: () => stop(recorder) };
  },
};

function readingOf(recorder: AudioRecorder): MicrophoneReading {
  const { isRecording, durationMillis, metering = SILENCE_DECIBELS } = recorder.getStatus();
  const level = clamp(1 - metering / SILENCE_DECIBELS, 0, 1);
  return { isRecording, durationMs: durationMillis, level };
}

async function stop(recorder: AudioRecorder): Promise<string> {
  try {
    await recorder.stop();
    if (!recorder.uri) throw new Error('The recorder saved no file.');
    return recorder.uri;
  } finally {
    await putAway(recorder);
  }
}

// While recording is allowed, iOS plays the narration through the earpiece.
function putAway(recorder: AudioRecorder): Promise<void> {
  recorder.release();
  return setAudioModeAsync(PLAYBACK_MODE);
}
