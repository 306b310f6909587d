export const registerSupportCommands = () => {};
