const ContactsScreen = () => null;

export default ContactsScreen;
