import AvailabilityScreen from '../../screens/main/Availability/AvailabilityScreen';

export default [{ name: 'Availability', component: AvailabilityScreen }];
