import { buildRecord, buildTombstone } from '../collections.js';
import { hasConflict, mergeFields } from './mergeFields.js';

const DEVICE_SUFFIX_LENGTH = 8;

/**
 * A tombstone cannot be revived, so text edited after a delete goes to a replacement note.
 * Its id depends only on the note and the device, so the device's later edits follow it.
 */
const findNoteOrReplacement = async (batch, noteId) => {
  const note = await batch.read('notes', noteId);
  return note?.deleted
    ? findNoteOrReplacement(
        batch,
        `${noteId}~${batch.deviceId.slice(0, DEVICE_SUFFIX_LENGTH)}`,
      )
    : { id: noteId, note };
};

/** Applies an update or delete of a note so that no edited text is lost. */
export const replayNoteEdit = async (batch, edit) => {
  const { id, note } = await findNoteOrReplacement(batch, edit.recordId);

  if (edit.type === 'delete') {
    if (note?.body === edit.deletedBody) {
      batch.write('notes', id, buildTombstone(note, batch.now));
    }
    return;
  }

  const { body } = edit.fields;
  if (!note) {
    if (body) {
      const contactId = await batch.resolveId('contacts', edit.parentId);
      batch.write(
        'notes',
        id,
        buildRecord('notes', { contactId, body: body.to }, edit.time),
      );
    }
    return;
  }

  const merged = mergeFields(note, edit, batch.now);
  if (body && hasConflict(note, edit, 'body')) {
    if (edit.mayBeApplied && (await batch.read('notes', edit.id))) {
      return;
    }
    // The incoming text keeps the note's id, so this device's later edits apply cleanly.
    merged.body = body.to;
    const otherVersion = {
      contactId: note.contactId,
      body: note.body,
      versionOf: id,
    };
    batch.write(
      'notes',
      edit.id,
      buildRecord('notes', otherVersion, note.updatedAt),
    );
  }
  batch.write('notes', id, merged);
};
