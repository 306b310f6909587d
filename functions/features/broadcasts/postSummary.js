const EMPTY_SUMMARY = { postCount: 0, services: [] };

const adjustServiceCount = (services, post, delta, now) => {
  if (!post?.serviceSlug) {
    return services;
  }
  const current = services.find(({ slug }) => slug === post.serviceSlug);
  const updated = {
    slug: post.serviceSlug,
    name: current?.name ?? post.service,
    postCount: (current?.postCount ?? 0) + delta,
    updatedAt: now,
  };
  return [...services.filter(service => service !== current), updated].filter(
    service => service.postCount > 0,
  );
};

const compareServices = (first, second) =>
  second.postCount - first.postCount || first.slug.localeCompare(second.slug);

/** Keeps the counts that the site reads instead of every post. Either post may be null. */
export const updatePostSummary = async (
  transaction,
  { removedPost, addedPost },
) => {
  const { accountId, now } = transaction;
  const summary =
    (await transaction.findRecord('postSummaries', accountId)) ?? EMPTY_SUMMARY;
  const remaining = adjustServiceCount(summary.services, removedPost, -1, now);
  transaction.createRecord('postSummaries', accountId, {
    postCount: summary.postCount + (addedPost ? 1 : 0) - (removedPost ? 1 : 0),
    services: [...adjustServiceCount(remaining, addedPost, 1, now)].sort(
      compareServices,
    ),
    updatedAt: now,
  });
};
