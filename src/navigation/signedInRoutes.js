import AvailabilityScreen from '../screens/main/Availability/AvailabilityScreen';
import BroadcastEditorScreen from '../screens/main/Broadcasts/BroadcastEditorScreen';
import BroadcastsScreen from '../screens/main/Broadcasts/BroadcastsScreen';
import NewBroadcastScreen from '../screens/main/Broadcasts/NewBroadcastScreen';
import CallBackScreen from '../screens/main/Contacts/CallBackScreen';
import ContactDetailScreen from '../screens/main/Contacts/ContactDetailScreen';
import ContactFormScreen from '../screens/main/Contacts/ContactFormScreen';
import DuplicatesScreen from '../screens/main/Duplicates/DuplicatesScreen';
import MergeScreen from '../screens/main/Duplicates/MergeScreen';
import InvoiceDetailScreen from '../screens/main/Invoices/InvoiceDetailScreen';
import InvoiceEditorScreen from '../screens/main/Invoices/InvoiceEditorScreen';
import InvoicesScreen from '../screens/main/Invoices/InvoicesScreen';
import JobDetailScreen from '../screens/main/Jobs/JobDetailScreen';
import JobFormScreen from '../screens/main/Jobs/JobFormScreen';
import LineItemsScreen from '../screens/main/LineItems/LineItemsScreen';
import QualificationFormScreen from '../screens/main/Qualifications/QualificationFormScreen';
import QualificationsScreen from '../screens/main/Qualifications/QualificationsScreen';
import QuoteDetailScreen from '../screens/main/Quotes/QuoteDetailScreen';
import QuoteEditorScreen from '../screens/main/Quotes/QuoteEditorScreen';
import QuotesScreen from '../screens/main/Quotes/QuotesScreen';
import ReviewsScreen from '../screens/main/Reviews/ReviewsScreen';
import SettingsScreen from '../screens/main/Settings/SettingsScreen';
import ChatScreen from '../screens/main/Support/ChatScreen';
import SupportContactScreen from '../screens/main/Support/SupportContactScreen';
import NeedsAttentionScreen from '../screens/main/Sync/NeedsAttentionScreen';
import ImportDetailScreen from '../screens/main/Transfer/ImportDetailScreen';
import ImportExportScreen from '../screens/main/Transfer/ImportExportScreen';
import ImportPreviewScreen from '../screens/main/Transfer/ImportPreviewScreen';
import PhoneContactsScreen from '../screens/main/Transfer/PhoneContactsScreen';
import GoogleReviewLinkScreen from '../screens/main/WebPage/GoogleReviewLinkScreen';
import PageDetailsScreen from '../screens/main/WebPage/PageDetailsScreen';
import PagePicturesScreen from '../screens/main/WebPage/PagePicturesScreen';
import PagePreviewScreen from '../screens/main/WebPage/PagePreviewScreen';
import SharePageScreen from '../screens/main/WebPage/SharePageScreen';
import WebAddressScreen from '../screens/main/WebPage/WebAddressScreen';
import WebPageScreen from '../screens/main/WebPage/WebPageScreen';
import MainTabs from './MainTabs';

export const SIGNED_IN_ROUTES = [
  { name: 'Tabs', component: MainTabs },

  { name: 'CallBack', component: CallBackScreen },
  { name: 'ContactDetail', component: ContactDetailScreen },
  { name: 'ContactForm', component: ContactFormScreen },
  { name: 'ImportExport', component: ImportExportScreen },
  { name: 'PhoneContacts', component: PhoneContactsScreen },
  { name: 'ImportPreview', component: ImportPreviewScreen },
  { name: 'ImportDetail', component: ImportDetailScreen },
  { name: 'Duplicates', component: DuplicatesScreen },
  { name: 'Merge', component: MergeScreen },

  { name: 'JobDetail', component: JobDetailScreen },
  { name: 'JobForm', component: JobFormScreen },
  { name: 'Availability', component: AvailabilityScreen },

  { name: 'Quotes', component: QuotesScreen },
  { name: 'QuoteDetail', component: QuoteDetailScreen },
  { name: 'QuoteEditor', component: QuoteEditorScreen },
  { name: 'Invoices', component: InvoicesScreen },
  { name: 'InvoiceDetail', component: InvoiceDetailScreen },
  { name: 'InvoiceEditor', component: InvoiceEditorScreen },
  { name: 'LineItems', component: LineItemsScreen },

  { name: 'WebPage', component: WebPageScreen },
  { name: 'PageDetails', component: PageDetailsScreen },
  { name: 'PagePictures', component: PagePicturesScreen },
  { name: 'WebAddress', component: WebAddressScreen },
  { name: 'GoogleReviewLink', component: GoogleReviewLinkScreen },
  { name: 'PagePreview', component: PagePreviewScreen },
  { name: 'SharePage', component: SharePageScreen },
  { name: 'Broadcasts', component: BroadcastsScreen },
  { name: 'NewBroadcast', component: NewBroadcastScreen },
  { name: 'BroadcastEditor', component: BroadcastEditorScreen },
  { name: 'Reviews', component: ReviewsScreen },
  { name: 'Qualifications', component: QualificationsScreen },
  { name: 'QualificationForm', component: QualificationFormScreen },

  { name: 'Settings', component: SettingsScreen },
  { name: 'NeedsAttention', component: NeedsAttentionScreen },
  { name: 'Chat', component: ChatScreen },
  { name: 'SupportContact', component: SupportContactScreen },
];
