// The package ships no types. These cover the part that we call.
declare module '@echogarden/espeak-ng-emscripten' {
  export interface EspeakEvent {
    type: string;
    /** Counts characters from 1. */
    text_position: number;
    /** In milliseconds. */
    audio_position: number;
    /** For a phoneme, its IPA, which is empty for a pause. */
    id?: string | number;
  }

  export interface EspeakWorker {
    /** Returns 0 if the voice exists. */
    set_voice(name: string): number;
    set_rate(wordsPerMinute: number): void;
    get_samplerate(): number;
    synthesize(text: string, onChunk: (samples: Int16Array, events: EspeakEvent[]) => void): void;
    /** Separates phonemes with "_", words with a space and clauses with a line break. */
    synthesize_ipa(text: string): { ipa: string };
  }

  export default function load(): Promise<{ eSpeakNGWorker: new () => EspeakWorker }>;
}
