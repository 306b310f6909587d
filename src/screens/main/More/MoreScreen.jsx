import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import Clock from 'lucide-react-native/icons/clock';
import FileText from 'lucide-react-native/icons/file-text';
import Globe from 'lucide-react-native/icons/globe';
import ListIcon from 'lucide-react-native/icons/list';
import LogOut from 'lucide-react-native/icons/log-out';
import Mail from 'lucide-react-native/icons/mail';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Merge from 'lucide-react-native/icons/merge';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Receipt from 'lucide-react-native/icons/receipt';
import Settings from 'lucide-react-native/icons/settings';
import Star from 'lucide-react-native/icons/star';
import { formatCount } from '../../../../functions/domain/text';
import ConfirmButton from '../../../components/Modal/ConfirmButton';
import Avatar from '../../../components/Ui/Avatar';
import Panel from '../../../components/Ui/Panel';
import Row from '../../../components/Ui/Row';
import Screen from '../../../components/Ui/Screen';
import { useAccount } from '../../../context/AccountContext';
import { useSignOut } from '../../../services/api/authApi';
import { useUploadCount } from '../../../services/api/mediaApi';
import { useSyncStatus } from '../../../services/api/syncApi';

const MENU_SECTIONS = [
  {
    title: 'Get found',
    entries: [
      { label: 'Web page', icon: Globe, route: 'WebPage' },
      { label: 'Broadcasts', icon: Megaphone, route: 'Broadcasts' },
      { label: 'Reviews', icon: Star, route: 'Reviews' },
    ],
  },
  {
    title: 'Get paid',
    entries: [
      { label: 'Quotes', icon: FileText, route: 'Quotes' },
      { label: 'Invoices', icon: Receipt, route: 'Invoices' },
      { label: 'Line items', icon: ListIcon, route: 'LineItems' },
    ],
  },
  {
    title: 'Your business',
    entries: [
      { label: 'Import and export', icon: ArrowDownUp, route: 'ImportExport' },
      { label: 'Duplicates', icon: Merge, route: 'Duplicates' },
      { label: 'Availability', icon: Clock, route: 'Availability' },
      { label: 'Settings', icon: Settings, route: 'Settings' },
    ],
  },
  {
    title: 'Support',
    entries: [
      { label: 'Chat', icon: MessagesSquare, route: 'Chat' },
      { label: 'Contact', icon: Mail, route: 'SupportContact' },
    ],
  },
];

const describeSignOut = (changeCount, photoCount) => {
  const unsentItems = [
    changeCount > 0 && formatCount(changeCount, 'unsent change'),
    photoCount > 0 && formatCount(photoCount, 'unsent photo'),
  ].filter(Boolean);
  return unsentItems.length > 0
    ? `You have ${unsentItems.join(' and ')}. Anything unsent stays on this phone and syncs when you sign in here again.`
    : 'All your changes are synced. You will need a connection to sign in again.';
};

const MoreScreen = ({ navigation }) => {
  const account = useAccount();
  const signOut = useSignOut();
  const unsentCount = useSyncStatus(
    status => status.pendingCount + status.parkedCount,
  );
  const unsentPhotoCount = useUploadCount('waiting') + useUploadCount('failed');

  return (
    <Screen title="More" subtitle={account.email}>
      {MENU_SECTIONS.map(({ title, entries }) => (
        <Panel key={title} title={title}>
          {entries.map(({ label, icon, route }) => (
            <Row
              key={route}
              title={label}
              leading={<Avatar icon={icon} />}
              hasChevron
              onPress={() => navigation.navigate(route)}
            />
          ))}
        </Panel>
      ))}
      <ConfirmButton
        label="Sign out"
        icon={LogOut}
        variant="outline"
        title="Sign out?"
        message={describeSignOut(unsentCount, unsentPhotoCount)}
        confirmLabel="Sign out"
        onConfirm={signOut.mutateAsync}
      />
    </Screen>
  );
};

export default MoreScreen;
