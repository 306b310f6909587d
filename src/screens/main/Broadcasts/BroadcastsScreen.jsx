import Megaphone from 'lucide-react-native/icons/megaphone';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import Banner from '../../../components/Ui/Banner';
import Button from '../../../components/Ui/Button';
import Chips from '../../../components/Ui/Chips';
import PagedList from '../../../components/Ui/PagedList';
import Screen from '../../../components/Ui/Screen';
import { useBroadcastPages } from '../../../services/api/broadcastsApi';
import { useBusinessPage } from '../../../services/api/webPageApi';
import BroadcastRow from './BroadcastRow';

const FILTERS = [
  { value: null, label: 'All', emptyTitle: 'Show off your work' },
  { value: true, label: 'Published', emptyTitle: 'Nothing published' },
  { value: false, label: 'Drafts', emptyTitle: 'No drafts' },
];

const BroadcastsScreen = ({ navigation }) => {
  const [published, setPublished] = useState(null);
  const list = useBroadcastPages(published);
  const { data: page } = useBusinessPage();
  const hasHiddenPosts =
    page?.published === false && list.rows.some(row => row.published);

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
      footer={
        <Button
          label="New broadcast"
          icon={Plus}
          onPress={() => navigation.navigate('NewBroadcast')}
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
        }}
      />
    </Screen>
  );
};

export default BroadcastsScreen;
