const JobBillingSection = () => null;

export default JobBillingSection;
