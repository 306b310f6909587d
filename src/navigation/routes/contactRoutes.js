import CallBackScreen from '../../screens/main/Contacts/CallBackScreen';
import ContactDetailScreen from '../../screens/main/Contacts/ContactDetailScreen';
import ContactFormScreen from '../../screens/main/Contacts/ContactFormScreen';

export default [
  { name: 'CallBack', component: CallBackScreen },
  { name: 'ContactDetail', component: ContactDetailScreen },
  { name: 'ContactForm', component: ContactFormScreen },
];
