import { useCommand, useSignedOutCommand } from './recordMutations';
import { useRecordPages } from './recordQueries';

/** The chat thread, newest first. */
export const useSupportMessagePages = () =>
  useRecordPages({ name: 'supportMessages', collection: 'supportMessages' });

export const useSendSupportMessage = () => useCommand('sendSupportMessage');

export const useSendSignedOutSupportMessage = () =>
  useSignedOutCommand('sendSignedOutSupportMessage');
