import ReviewsScreen from '../../screens/main/Reviews/ReviewsScreen';

export default [{ name: 'Reviews', component: ReviewsScreen }];
