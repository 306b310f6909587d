import ExternalLink from 'lucide-react-native/icons/external-link';
import Share2 from 'lucide-react-native/icons/share-2';
import Button from '../../../components/Ui/Button';
import ButtonRow from '../../../components/Ui/ButtonRow';
import { usePublicLink } from '../../../hooks/usePublicLink';

const PostLinkButtons = ({ page, broadcast }) => {
  const { openLink, shareLink } = usePublicLink(
    `${page.slug}/projects/${broadcast.slug}`,
  );
  return (
    <ButtonRow>
      <Button
        label="View post"
        icon={ExternalLink}
        variant="outline"
        onPress={openLink}
      />
      <Button
        label="Share post"
        icon={Share2}
        variant="outline"
        onPress={shareLink}
      />
    </ButtonRow>
  );
};

export default PostLinkButtons;
