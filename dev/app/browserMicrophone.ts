import type { Microphone } from '@story/app/src/device/microphone.ts';
import type { MemoryFiles } from './memoryFiles.ts';

export function browserMicrophone(files: MemoryFiles): Microphone {
  return {
    async isAllowed() {
      const { state } = await navigator.permissions.query({ name: 'microphone' });
      return state !== 'denied';
    },
    // A browser asks by itself when recording starts, and never again after a refusal.
    askPermission: async () => false,
    async start() {
      const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
      const context = new AudioContext();
      const analyser = context.createAnalyser();
      context.createMediaStreamSource(stream).connect(analyser);
      const recorder = new MediaRecorder(stream);
      const recorded = new Promise<BlobEvent>((resolve) => (recorder.ondataavailable = resolve));
      const startedAtMs = performance.now();
      recorder.start();

      return {
        read: () => ({
          isRecording: recorder.state === 'recording',
          durationMs: performance.now() - startedAtMs,
          level: peakOf(analyser),
        }),
        async stop() {
          recorder.stop();
          for (const track of stream.getTracks()) track.stop();
          await context.close();
          return files.write(new Uint8Array(await (await recorded).data.arrayBuffer()));
        },
      };
    },
  };
}

function peakOf(analyser: AnalyserNode): number {
  const samples = new Float32Array(analyser.fftSize);
  analyser.getFloatTimeDomainData(samples);
  return Math.min(Math.max(0, ...samples), 1);
}
