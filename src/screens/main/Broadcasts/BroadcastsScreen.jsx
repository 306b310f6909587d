import Megaphone from 'lucide-react-native/icons/megaphone';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import Banner from '../../../components/Ui/Banner';
import Chips from '../../../components/Ui/Chips';
import IconButton from '../../../components/Ui/IconButton';
import PagedList from '../../../components/Ui/PagedList';
import Screen from '../../../components/Ui/Screen';
import { useBroadcastPages } from '../../../services/api/broadcastsApi';
import { useBusinessPage } from '../../../services/api/webPageApi';
import BroadcastRow from './BroadcastRow';

const FILTERS = [
  { value: null, label: 'All', emptyTitle: 'Show off your work' },
  { value: true, label: 'Published', emptyTitle: 'Nothing published' },
  { value: false, label: 'Draft', emptyTitle: 'No drafts' },
];

const BroadcastsScreen = ({ navigation }) => {
  const [published, setPublished] = useState(null);
  const list = useBroadcastPages(published);
  const { data: page } = useBusinessPage();
  const hasHiddenPosts =
    page?.published === false && list.rows.some(row => row.published);
  const openNewBroadcast = () => navigation.navigate('NewBroadcast');

  return (
    <Screen
      title="Broadcasts"
      isScrollable={false}
      toolbar={
        <Chips
          label="Status"
          options={FILTERS}
          value={published}
          onSelect={setPublished}
        />
      }
      headerAction={
        <IconButton
          label="New broadcast"
          icon={Plus}
          variant="primary"
          onPress={openNewBroadcast}
        />
      }
    >
      <PagedList
        list={list}
        header={
          hasHiddenPosts && (
            <Banner
              text="Your web page isn't public, so nobody can see these posts."
              action={{
                label: 'Preview',
                onPress: () => navigation.navigate('PagePreview'),
              }}
            />
          )
        }
        renderRow={broadcast => <BroadcastRow broadcast={broadcast} isCard />}
        empty={{
          icon: Megaphone,
          title: FILTERS.find(({ value }) => value === published).emptyTitle,
          message:
            "A broadcast puts a finished job on your web page, with its photos and area but never the customer's name or address.",
          action: { label: 'Post a finished job', onPress: openNewBroadcast },
        }}
      />
    </Screen>
  );
};

export default BroadcastsScreen;
