import { useMutation } from '@tanstack/react-query';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useAccountData } from '../../context/SessionContext';
import { subscribeToForeground } from '../../utils/subscribeToForeground';
import { describeEdit } from '../sync/describeEdit';

const selectAll = status => status;

/** Returns `select({isOffline, isStorageFull, isFilled, pendingCount, parkedCount})`. */
export const useSyncStatus = (select = selectAll) => {
  const { engine } = useAccountData();
  return useSyncExternalStore(engine.subscribe, () => select(engine.status));
};

/** False during the first download, while search results and totals are incomplete. */
export const useIsFilled = () => useSyncStatus(status => status.isFilled);

/** Syncs on reconnect and when the app returns to the foreground. */
export const useSyncTriggers = () => {
  const { engine } = useAccountData();
  const { connectivity } = useServices();

  useEffect(
    () => connectivity.subscribe(isOnline => engine.setOnline(isOnline)),
    [connectivity, engine],
  );

  useEffect(() => subscribeToForeground(() => engine.synchronize()), [engine]);
};

/** Returns the parked edits as `{id, title, text, reason}`. */
export const useParkedEdits = () => {
  const { queue, records } = useAccountData();
  const [edits, setEdits] = useState(() => queue.getParkedEdits());
  useEffect(
    () => queue.subscribe(() => setEdits(queue.getParkedEdits())),
    [queue],
  );
  return edits.map(edit => describeEdit(edit, records));
};

export const useRetryParkedEdits = () => {
  const { queue, engine } = useAccountData();
  return useMutation({
    mutationFn: async () => {
      await queue.retryParkedEdits();
      await engine.synchronize();
    },
  });
};

export const useDiscardParkedEdit = () => {
  const { queue } = useAccountData();
  return useMutation({ mutationFn: editId => queue.discardParkedEdit(editId) });
};
