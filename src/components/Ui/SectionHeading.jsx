import AppText from './AppText';

const SectionHeading = textProps => (
  <AppText role="heading" aria-level={2} variant="section" {...textProps} />
);

export default SectionHeading;
