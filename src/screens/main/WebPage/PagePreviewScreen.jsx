import ExternalLink from 'lucide-react-native/icons/external-link';
import Button from '../../../components/Ui/Button';
import Screen from '../../../components/Ui/Screen';
import { usePublicLink } from '../../../hooks/usePublicLink';
import { usePageContent } from '../../../services/api/webPageApi';
import PreviewHero from './PreviewHero';
import PreviewSections from './PreviewSections';
import PublishPageButton from './PublishPageButton';
import SearchResultCard from './SearchResultCard';
import { withBusinessPage } from './withBusinessPage';

/** Drawn from the local copy, so it works offline and before the page is public. */
const PagePreviewScreen = ({ page }) => {
  const { data: content } = usePageContent();
  const { openLink } = usePublicLink(page.slug);
  return (
    <Screen
      title="Preview"
      subtitle={page.published ? undefined : 'Only you can see this'}
      footer={
        page.published ? (
          <Button
            label="Open live page"
            icon={ExternalLink}
            onPress={openLink}
          />
        ) : (
          <PublishPageButton />
        )
      }
    >
      <SearchResultCard page={page} />
      <PreviewHero page={page} content={content} />
      <PreviewSections page={page} content={content} />
    </Screen>
  );
};

export default withBusinessPage(PagePreviewScreen);
