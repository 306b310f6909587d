const JobReviewSection = () => null;

export default JobReviewSection;
