import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Banner from '../../../components/Ui/Banner';
import Button from '../../../components/Ui/Button';
import { useServices } from '../../../context/ServicesContext';
import { useRequestPosition } from '../../../services/api/locationApi';

/** Calls `onPin({lat, lng})` with the phone's position, or explains why there is none. */
const PinButton = ({ onPin }) => {
  const { permissions } = useServices();
  const requestPosition = useRequestPosition();
  const handlePress = () =>
    requestPosition.mutate(undefined, {
      onSuccess: position => position && onPin(position),
    });

  return (
    <>
      <Button
        label="Pin where I am now"
        icon={LocateFixed}
        variant="tinted"
        isBusy={requestPosition.isPending}
        onPress={handlePress}
      />
      {requestPosition.data === null && (
        <Banner
          text="Your location isn't available. The job works without a pin."
          action={{ label: 'Settings', onPress: permissions.openSettings }}
        />
      )}
    </>
  );
};

export default PinButton;
