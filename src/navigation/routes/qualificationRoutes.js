import QualificationFormScreen from '../../screens/main/Qualifications/QualificationFormScreen';
import QualificationsScreen from '../../screens/main/Qualifications/QualificationsScreen';

export default [
  { name: 'Qualifications', component: QualificationsScreen },
  { name: 'QualificationForm', component: QualificationFormScreen },
];
