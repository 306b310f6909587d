import { isNeverPublished } from '../../../../functions/domain/businessPage';

/** Returns what the Pro must know about an unpublished `page` before publishing a post. */
export const describeHiddenPage = page =>
  isNeverPublished(page)
    ? 'Publishing your first post also makes your web page public.'
    : "Your web page isn't public, so this post shows once you publish the page.";

/** `page` and `broadcast` are the records as they were before publishing. */
export const describePublishResult = ({ page, broadcast }) => {
  if (isNeverPublished(page)) {
    return 'Published. Your web page is now public too.';
  }
  return broadcast?.published ? 'Post updated' : 'Post published';
};
