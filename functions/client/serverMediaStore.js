export const createServerMediaStore = () => null;
