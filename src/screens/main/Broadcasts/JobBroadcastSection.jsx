const JobBroadcastSection = () => null;

export default JobBroadcastSection;
