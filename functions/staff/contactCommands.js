export const registerContactCommands = () => {};
