import {
  buildCreateChange,
  buildDeleteChange,
  buildUpdateChange,
} from '../../../functions/domain/sync/changes';
import { createId } from '../../utils/createId';
import { useSaveChanges } from './recordMutations';
import { useRecordsBy } from './recordQueries';

const LATEST_NOTE_COUNT = 3;

/** Returns the changes that add a note for each non-empty text of `bodies`. */
export const buildNoteChanges = (contactId, bodies) =>
  bodies
    .filter(Boolean)
    .map(body => buildCreateChange('notes', createId(), { contactId, body }));

/** Returns the contact's pinned notes, newest first. */
export const usePinnedNotes = contactId =>
  useRecordsBy('notes', 'contactId', contactId).data.filter(
    note => note.pinned,
  );

/** Returns the newest unpinned notes written about the contact since `job` was created. */
export const useLatestNotes = job =>
  useRecordsBy('notes', 'contactId', job.contactId)
    .data.filter(note => !note.pinned && note.createdAt >= job.createdAt)
    .slice(0, LATEST_NOTE_COUNT);

/** Takes `{contactId, note, values}`. `note` is the record as the user saw it, or undefined for a new one. */
export const useSaveNote = () =>
  useSaveChanges(({ contactId, note, values }) => [
    note
      ? buildUpdateChange('notes', note, values)
      : buildCreateChange('notes', createId(), { contactId, ...values }),
  ]);

export const useDeleteNote = () =>
  useSaveChanges(note => [buildDeleteChange('notes', note)]);

/** A tombstone cannot be revived, so the note returns under a new id with its original date. */
export const useRestoreNote = () =>
  useSaveChanges(({ contactId, body, pinned, createdAt }) => [
    buildCreateChange('notes', createId(), {
      contactId,
      body,
      pinned,
      createdAt,
    }),
  ]);

/** Takes `{note, version, keptBody}`. A null `keptBody` keeps both, as separate notes. */
export const useResolveNoteVersions = () =>
  useSaveChanges(({ note, version, keptBody }) =>
    keptBody === null
      ? [buildUpdateChange('notes', version, { versionOf: null })]
      : [
          buildUpdateChange('notes', note, { body: keptBody }),
          buildDeleteChange('notes', version),
        ],
  );
