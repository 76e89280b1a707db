export interface Speech {
  /** Ducks other audio. Resolves when the utterance finishes or is stopped. */
  speakText(text: string): Promise<void>;
  stopSpeaking(): Promise<void>;
}
