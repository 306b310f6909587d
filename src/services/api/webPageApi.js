import { compareNewestFirst } from '../../../functions/domain/arrays';
import { isQualificationExpired } from '../../../functions/domain/qualifications';
import { buildUpdateChange } from '../../../functions/domain/sync/changes';
import { useAccount } from '../../context/AccountContext';
import { useToday } from '../../hooks/useToday';
import { useCommand, useSaveChanges } from './recordMutations';
import { useRecord, useRecordQuery } from './recordQueries';

/** `data` is the account's page, or null until it has been downloaded. */
export const useBusinessPage = () =>
  useRecord('businessPages', useAccount().id);

/** `data` is the `{posts, reviews, qualifications}` that the page shows, newest first. */
export const usePageContent = () => {
  const today = useToday();
  return useRecordQuery({
    name: 'pageContent',
    params: today,
    collections: ['broadcasts', 'reviews', 'qualifications'],
    select: records => ({
      posts: records
        .listRecordsBy('broadcasts', 'published', true)
        .sort((first, second) => second.publishedAt - first.publishedAt),
      reviews: records
        .listRecordsBy('reviews', 'hidden', false)
        .sort(compareNewestFirst),
      qualifications: records
        .listRecordsBy('qualifications', 'status', 'verified')
        .filter(qualification => !isQualificationExpired(qualification, today)),
    }),
  });
};

/** Takes `{values, baseValues}`, as `useForm` gives them. `values` may hold the account's `businessName`. */
export const useUpdateBusinessPage = page => {
  const account = useAccount();
  return useSaveChanges(({ values, baseValues }) => {
    const { businessName, ...pageValues } = values;
    const accountValues = businessName ? { businessName } : {};
    return [
      buildUpdateChange(
        'businessPages',
        { ...page, ...baseValues },
        pageValues,
      ),
      buildUpdateChange(
        'accounts',
        { ...account, ...baseValues },
        accountValues,
      ),
    ];
  });
};

export const usePublishPage = () => useCommand('publishPage');

export const useUnpublishPage = () => useCommand('unpublishPage');

/** Takes `{slug}`. */
export const useChangeSlug = () => useCommand('changeSlug');
