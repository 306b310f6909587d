import BroadcastEditorScreen from '../../screens/main/Broadcasts/BroadcastEditorScreen';
import BroadcastsScreen from '../../screens/main/Broadcasts/BroadcastsScreen';
import NewBroadcastScreen from '../../screens/main/Broadcasts/NewBroadcastScreen';
import GoogleReviewLinkScreen from '../../screens/main/WebPage/GoogleReviewLinkScreen';
import PageDetailsScreen from '../../screens/main/WebPage/PageDetailsScreen';
import PagePicturesScreen from '../../screens/main/WebPage/PagePicturesScreen';
import PagePreviewScreen from '../../screens/main/WebPage/PagePreviewScreen';
import SharePageScreen from '../../screens/main/WebPage/SharePageScreen';
import WebAddressScreen from '../../screens/main/WebPage/WebAddressScreen';
import WebPageScreen from '../../screens/main/WebPage/WebPageScreen';

export default [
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
];
