import { readFileSync } from 'node:fs';
import type { Microphone, MicrophoneReading } from '@story/app/src/device/microphone.ts';
import type { MemoryFiles } from '@story/dev/app/memoryFiles.ts';
import { hashIn } from './fakeAudio.ts';

export interface FakeMicrophone extends Microphone {
  isDenied: boolean;
  /** How long the next take will be. */
  takeMs: number;
  reading: MicrophoneReading;
  /** The hash of every take, oldest first. */
  takes: string[];
}

const REAL_CLIP = readFileSync('server/test/clips/phone.m4a');

/** Real audio, made unique by one more box of the kind that MP4 readers pass over. */
export function uniqueClip(number: number): Uint8Array<ArrayBuffer> {
  const box = Buffer.alloc(12);
  box.writeUInt32BE(box.length);
  box.write('free', 4);
  box.writeUInt32BE(number, 8);
  return new Uint8Array(Buffer.concat([REAL_CLIP, box]));
}

export function fakeMicrophone(files: MemoryFiles): FakeMicrophone {
  async function stop(): Promise<string> {
    const uri = files.write(uniqueClip(microphone.takes.length));
    microphone.takes.push(hashIn(uri));
    microphone.reading.isRecording = false;
    return uri;
  }

  const microphone: FakeMicrophone = {
    isDenied: false,
    takeMs: 5000,
    reading: { isRecording: false, durationMs: 0, level: 0 },
    takes: [],
    isAllowed: async () => !microphone.isDenied,
    askPermission: async () => !microphone.isDenied,
    async start() {
      microphone.reading = { isRecording: true, durationMs: microphone.takeMs, level: 0.5 };
      return { read: () => microphone.reading, stop };
    },
  };
  return microphone;
}
