const SupportContactScreen = () => null;

export default SupportContactScreen;
