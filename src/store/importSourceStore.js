import { create } from 'zustand';

/** Hands a parsed file to the preview screen; it is too large for navigation params. */
export const useImportSourceStore = create(set => ({
  source: null,
  setSource: source => set({ source }),
}));
