export const seedWebsite = async () => {};
