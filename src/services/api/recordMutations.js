// The building blocks of each feature's mutation hooks. Screens use the features' named hooks.
import { useMutation } from '@tanstack/react-query';
import { dequal } from 'dequal';
import { useRef } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useAccountData } from '../../context/SessionContext';
import { createId } from '../../utils/createId';
import { callCommand } from '../firebase/commands';
import { runCommand } from '../sync/runCommand';

const UNKNOWN_OUTCOME_CODES = ['unavailable', 'internal'];

/**
 * A mutation that works offline. `buildChanges(variables, records)` returns changes from
 * functions/domain/sync/changes.js. Resolves to the record id of the first change.
 */
export const useSaveChanges = buildChanges => {
  const { records, saveChanges } = useAccountData();
  return useMutation({
    mutationFn: async variables => {
      const changes = buildChanges(variables, records);
      await saveChanges(changes);
      return changes[0]?.recordId ?? null;
    },
  });
};

/** Reuses the request id when the same input is sent again after an unknown outcome. */
const useIdempotentMutation = (name, sendRequest) => {
  const unresolvedRequest = useRef(null);
  return useMutation({
    mutationFn: async (input = {}) => {
      if (!dequal(unresolvedRequest.current?.input, input)) {
        unresolvedRequest.current = { name, requestId: createId(), input };
      }
      try {
        const result = await sendRequest(unresolvedRequest.current);
        unresolvedRequest.current = null;
        return result;
      } catch (error) {
        if (!UNKNOWN_OUTCOME_CODES.includes(error.code)) {
          unresolvedRequest.current = null;
        }
        throw error;
      }
    },
  });
};

/** A mutation that runs the server command `name`. It fails at once offline, and resolves after its result is pulled. */
export const useCommand = name => {
  const accountData = useAccountData();
  return useIdempotentMutation(name, request =>
    runCommand(accountData, request),
  );
};

export const useSignedOutCommand = name => {
  const { firebase } = useServices();
  return useIdempotentMutation(name, request => callCommand(firebase, request));
};
