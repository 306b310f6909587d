const ContactRemovalActions = () => null;

export default ContactRemovalActions;
