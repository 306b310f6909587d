export const registerQualificationCommands = () => {};
