import JobDetailScreen from '../../screens/main/Jobs/JobDetailScreen';
import JobFormScreen from '../../screens/main/Jobs/JobFormScreen';

export default [
  { name: 'JobDetail', component: JobDetailScreen },
  { name: 'JobForm', component: JobFormScreen },
];
