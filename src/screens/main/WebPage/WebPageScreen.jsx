import Eye from 'lucide-react-native/icons/eye';
import Share2 from 'lucide-react-native/icons/share-2';
import { StyleSheet } from 'react-native';
import Badge from '../../../components/Ui/Badge';
import Button from '../../../components/Ui/Button';
import ButtonRow from '../../../components/Ui/ButtonRow';
import Card from '../../../components/Ui/Card';
import MediaImage from '../../../components/Ui/MediaImage';
import PendingBadge from '../../../components/Ui/PendingBadge';
import Screen from '../../../components/Ui/Screen';
import { usePublicLink } from '../../../hooks/usePublicLink';
import UploadNotice from '../Photos/UploadNotice';
import GetFoundPanel from './GetFoundPanel';
import PageMasthead from './PageMasthead';
import PageSections from './PageSections';
import PublishPageButton from './PublishPageButton';
import UnpublishPageButton from './UnpublishPageButton';
import { withBusinessPage } from './withBusinessPage';

const WebPageScreen = ({ navigation, page }) => {
  const { displayUrl } = usePublicLink(page.slug);
  return (
    <Screen
      title="Web page"
      footer={
        <ButtonRow>
          <Button
            label="Preview"
            icon={Eye}
            variant="outline"
            onPress={() => navigation.navigate('PagePreview')}
          />
          {page.published ? (
            <Button
              label="Share link"
              icon={Share2}
              onPress={() => navigation.navigate('SharePage')}
            />
          ) : (
            <PublishPageButton />
          )}
        </ButtonRow>
      }
    >
      <Card style={styles.statusCard}>
        {page.coverKey ? (
          <MediaImage
            mediaKey={page.coverKey}
            label="Cover"
            style={styles.cover}
          />
        ) : null}
        <PageMasthead
          page={page}
          subtitle={displayUrl}
          trailing={
            <>
              {page.published ? (
                <Badge label="Live" tone="green" />
              ) : (
                <Badge label="Not public" />
              )}
              <PendingBadge record={page} />
            </>
          }
        />
        <UploadNotice
          mediaKeys={[page.logoKey, page.coverKey].filter(Boolean)}
        />
      </Card>
      <GetFoundPanel page={page} />
      <PageSections page={page} />
      {page.published && <UnpublishPageButton />}
    </Screen>
  );
};

const styles = StyleSheet.create({
  statusCard: { gap: 2, paddingVertical: 6 },
  // Without a width, Yoga subtracts the margin before it applies the aspect ratio.
  cover: { width: '100%', aspectRatio: 2, marginTop: 10 },
});

export default withBusinessPage(WebPageScreen);
