import Banner from '../Ui/Banner';

const DraftNotice = ({ form }) =>
  form.hasRestoredDraft ? (
    <Banner
      tone="blue"
      text="We kept what you typed earlier."
      action={{ label: 'Discard', onPress: form.discardDraft }}
    />
  ) : null;

export default DraftNotice;
