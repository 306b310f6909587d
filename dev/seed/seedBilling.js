export const seedBilling = async () => {};
