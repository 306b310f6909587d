import { deleteContact } from './deleteContact.js';
import { mergeContacts } from './mergeContacts.js';
import { undoImport } from './undoImport.js';

export default { commands: { deleteContact, mergeContacts, undoImport } };
