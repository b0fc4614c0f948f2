import type { AgeBand, PushRegistration } from '@story/core';

/** A phone that is switched off for longer misses the message, and so never gets it at night. */
export const DELIVER_WITHIN_SECONDS = 60 * 60;

export interface PushMessage {
  title: string;
  body: string;
  /** A message replaces an earlier one with the same id, so that a retry shows once. */
  collapseId: string;
  data: { storyId: string; ageBand: AgeBand };
}

export interface PushSender {
  /** A token is 'dead' if it is invalid, or its app is gone. Rejects if another try may help. */
  send(token: string, message: PushMessage): Promise<'sent' | 'dead'>;
  close?(): Promise<void>;
}

export type PushSenders = Record<PushRegistration['platform'], PushSender>;
