import Navigation from 'lucide-react-native/icons/navigation';
import { formatDetail } from '../../../../functions/domain/contacts/details';
import AreaMap from '../../../components/Ui/AreaMap';
import Button from '../../../components/Ui/Button';
import Card from '../../../components/Ui/Card';
import { useContactLinks } from '../../../hooks/useContactLinks';
import { useSetJobPin } from '../../../services/api/jobsApi';
import { showErrorToast } from '../../../utils/toast';
import PinButton from './PinButton';

const JobLocationCard = ({ job }) => {
  const { openMaps } = useContactLinks();
  const setJobPin = useSetJobPin(job);
  const address = formatDetail({ value: job.address, town: job.town });
  const hasPin = job.lat !== null;
  const mapsQuery = hasPin && !job.address ? `${job.lat},${job.lng}` : address;

  return (
    <Card>
      <AreaMap pins={hasPin ? [job] : []} label={address || 'No address'} />
      {mapsQuery ? (
        <Button
          label="Open in Maps"
          icon={Navigation}
          variant="tinted"
          onPress={() => openMaps(mapsQuery)}
        />
      ) : null}
      {!hasPin && (
        <PinButton
          onPin={position =>
            setJobPin.mutateAsync(position).catch(showErrorToast)
          }
        />
      )}
    </Card>
  );
};

export default JobLocationCard;
