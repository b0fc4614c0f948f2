import type { Language, OwnVoice, RecordingDetails } from '@story/core';
import { sortBy } from 'es-toolkit';
import type { StoreApi } from 'zustand';
import { failureCodeOf } from '../api/failure.ts';
import type { MediaStore } from '../api/familyApi.ts';
import { keepOnlyFiles } from '../folders.ts';
import type { Parts } from '../parts.ts';
import { openSavedValue } from '../savedValues.ts';
import { takingTurns } from '../takingTurns.ts';
import { fileNameOf, keepTake, uploadTakes, type NewTake } from './takes.ts';

/** A recording that is on this phone only. Once the parent has saved it, children can play it. */
export interface Draft extends OwnVoice {
  status: 'editing' | 'waiting' | 'refused' | 'no-room';
}

export interface Drafts {
  list: StoreApi<Draft[]>;
  /** Gives the new draft's id. */
  begin: (name: string, storyId: string, language: Language) => Promise<string>;
  /** Keeps a page at once, in place of an earlier take of it. */
  keepPage: (draftId: string, take: NewTake) => Promise<void>;
  /** Uploads a draft. If that fails, the draft stays, and its status says why. */
  save: (draftId: string) => Promise<void>;
  uploadWaiting: () => Promise<void>;
  /** Deletes a draft, or a recording that has been uploaded. */
  remove: (id: string) => Promise<void>;
}

type DraftParts = Pick<Parts, 'services' | 'database' | 'mirror'> & { mediaStore: MediaStore };

export async function openDrafts({
  services,
  database,
  mirror,
  mediaStore,
}: DraftParts): Promise<Drafts> {
  const { takes } = services.files.folders;
  const list = await openSavedValue<Draft[]>(database, 'drafts', []);
  const editInTurn = takingTurns();
  const sendInTurn = takingTurns();

  function clipsOf(draftId: string): Draft['pageClips'] {
    return list.store.getState().find(({ id }) => id === draftId)?.pageClips ?? [];
  }

  function change(draftId: string, edit: Partial<Draft>): Promise<void> {
    return list.update((all) => all.map((one) => (one.id === draftId ? { ...one, ...edit } : one)));
  }

  async function begin(name: string, storyId: string, language: Language): Promise<string> {
    const draft: Draft = {
      id: services.newId(),
      name,
      storyId,
      language,
      pageClips: [],
      status: 'editing',
    };
    await list.update((all) => [...all.filter(({ pageClips }) => pageClips.length > 0), draft]);
    return draft.id;
  }

  /** A take stays for as long as a draft or a recording has it, so it plays here offline. */
  function thenSweep(edit: () => Promise<void>): Promise<void> {
    return editInTurn(async () => {
      await edit();
      const voices: OwnVoice[] = [...list.store.getState(), ...mirror.recordings.getState()];
      keepOnlyFiles(
        takes,
        voices.flatMap(({ pageClips }) => pageClips.map(fileNameOf)),
      );
    });
  }

  function keepPage(draftId: string, take: NewTake): Promise<void> {
    return thenSweep(async () => {
      const clip = await keepTake(take, services.files);
      const others = clipsOf(draftId).filter(({ index }) => index !== take.index);
      await change(draftId, { pageClips: sortBy([...others, clip], ['index']) });
    });
  }

  function forget(id: string): Promise<void> {
    return thenSweep(() => list.update((all) => all.filter((draft) => draft.id !== id)));
  }

  async function remove(id: string): Promise<void> {
    const isUploaded = mirror.recordings.getState().some((recording) => recording.id === id);
    if (isUploaded) await mirror.change((api) => api.deleteRecording(id));
    await forget(id);
  }

  async function upload(draft: Draft): Promise<void> {
    const { id, name, storyId, language } = draft;
    try {
      const pageClips = await uploadTakes(draft.pageClips, takes, mediaStore);
      const details: RecordingDetails = { name, storyId, language, pageClips };
      await mirror.change((api) => api.saveRecording(id, details));
      await forget(id);
    } catch (error) {
      await change(id, { status: statusAfter(error) });
    }
  }

  function uploadWaiting(): Promise<void> {
    return sendInTurn(async () => {
      const waiting = list.store.getState().filter(({ status }) => status === 'waiting');
      for (const draft of waiting) await upload(draft);
    });
  }

  async function save(draftId: string): Promise<void> {
    await change(draftId, { status: 'waiting' });
    await uploadWaiting();
  }

  return {
    list: list.store,
    begin,
    keepPage,
    save,
    uploadWaiting,
    remove: (id) => sendInTurn(() => remove(id)),
  };
}

function statusAfter(error: unknown): Draft['status'] {
  switch (failureCodeOf(error)) {
    case 'offline':
    case 'server-error':
    case 'too-many-requests':
    case 'clip-missing':
      return 'waiting';
    case 'recordings-full':
      return 'no-room';
    default:
      return 'refused';
  }
}
