export const seedSchedule = async () => {};
