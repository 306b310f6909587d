import { useAccount } from '../context/AccountContext';
import { useServices } from '../context/ServicesContext';
import { showErrorToast, showToast } from '../utils/toast';

/** Returns the URL of `path` on the public site, and actions on it that show their own errors. */
export const usePublicLink = path => {
  const { siteUrl, clipboard, links, sharing } = useServices();
  const { businessName } = useAccount();
  const url = `${siteUrl}/${path}`;
  return {
    url,
    displayUrl: url.replace(/^https?:\/\//, ''),
    openLink: () => links.openUrl(url).catch(showErrorToast),
    copyLink: () =>
      clipboard
        .setText(url)
        .then(() => showToast('Link copied'), showErrorToast),
    shareLink: () =>
      sharing.shareLink({ title: businessName, url }).catch(showErrorToast),
  };
};
