import ChatScreen from '../../screens/main/Support/ChatScreen';
import SupportContactScreen from '../../screens/main/Support/SupportContactScreen';

export default [
  { name: 'Chat', component: ChatScreen },
  { name: 'SupportContact', component: SupportContactScreen },
];
