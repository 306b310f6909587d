export const attachSubmission = async () => {};
