export const seedReviews = async () => {};
