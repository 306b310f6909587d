const JobPhotosSection = () => null;

export default JobPhotosSection;
