/** `publishedAt` records the first publication and survives unpublishing. */
export const setPagePublished = async (transaction, published) => {
  const page = await transaction.getRecord(
    'businessPages',
    transaction.accountId,
  );
  if (page.published !== published) {
    transaction.updateRecord('businessPages', page.id, {
      published,
      publishedAt: page.publishedAt ?? transaction.now,
    });
  }
};
