import { useNavigation } from '@react-navigation/native';
import ImageIcon from 'lucide-react-native/icons/image';
import LinkIcon from 'lucide-react-native/icons/link';
import Megaphone from 'lucide-react-native/icons/megaphone';
import MessageSquareHeart from 'lucide-react-native/icons/message-square-heart';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Star from 'lucide-react-native/icons/star';
import Store from 'lucide-react-native/icons/store';
import { buildHeadline } from '../../../../functions/domain/pageMetadata';
import { formatNumber } from '../../../../functions/domain/text';
import Avatar from '../../../components/Ui/Avatar';
import Panel from '../../../components/Ui/Panel';
import Row from '../../../components/Ui/Row';
import { usePageContent } from '../../../services/api/webPageApi';

const describeShownCount = records =>
  records.length > 0
    ? `${formatNumber(records.length)} on your page`
    : 'None on your page yet';

const SectionRow = ({ icon, route, ...rowProps }) => {
  const navigation = useNavigation();
  return (
    <Row
      leading={<Avatar icon={icon} />}
      hasChevron
      onPress={() => navigation.navigate(route)}
      {...rowProps}
    />
  );
};

const PageSections = ({ page }) => {
  const { data: content } = usePageContent();
  return (
    <>
      <Panel title="Edit your page">
        <SectionRow
          title="Business details"
          subtitle={
            buildHeadline(page) || 'Name, trades, phone, service area and about'
          }
          icon={Store}
          route="PageDetails"
        />
        <SectionRow
          title="Logo and cover"
          icon={ImageIcon}
          route="PagePictures"
        />
        <SectionRow
          title="Web address"
          subtitle={`/${page.slug}`}
          icon={LinkIcon}
          route="WebAddress"
        />
        <SectionRow
          title="Google review link"
          subtitle={page.googleReviewUrl ? 'Added' : 'Not added'}
          icon={MessageSquareHeart}
          route="GoogleReviewLink"
        />
      </Panel>
      <Panel title="Grows with your work">
        <SectionRow
          title="Broadcasts"
          subtitle={describeShownCount(content.posts)}
          icon={Megaphone}
          route="Broadcasts"
        />
        <SectionRow
          title="Reviews"
          subtitle={describeShownCount(content.reviews)}
          icon={Star}
          route="Reviews"
        />
        <SectionRow
          title="Qualifications"
          subtitle={describeShownCount(content.qualifications)}
          icon={ShieldCheck}
          route="Qualifications"
        />
      </Panel>
    </>
  );
};

export default PageSections;
