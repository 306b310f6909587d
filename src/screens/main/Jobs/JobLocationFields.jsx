import { listAddresses } from '../../../../functions/domain/contacts/details';
import { EMPTY_LOCATION } from '../../../../functions/domain/jobs/form';
import TextField from '../../../components/Form/TextField';
import AreaMap from '../../../components/Ui/AreaMap';
import Button from '../../../components/Ui/Button';
import Card from '../../../components/Ui/Card';
import Chips from '../../../components/Ui/Chips';
import { joinDetails } from '../../../utils/joinDetails';
import PinButton from './PinButton';

const JobLocationFields = ({ form, contact }) => {
  const { location } = form.values;
  const addresses = contact ? listAddresses(contact) : [];
  const selectedIndex = addresses.findIndex(
    ({ value, town }) => value === location.address && town === location.town,
  );
  const hasOtherAddress = addresses.some((_, index) => index !== selectedIndex);

  const updateLocation = fields =>
    form.setFieldValue('location', current => ({ ...current, ...fields }));
  // A pin belongs to the address at which it was set.
  const selectAddress = index => {
    const { value: address, town } = addresses[index];
    if (index !== selectedIndex) {
      updateLocation({ ...EMPTY_LOCATION, address, town });
    }
  };

  return (
    <Card title="Where">
      {hasOtherAddress && (
        <Chips
          label="Saved addresses"
          options={addresses.map(({ label, value }, index) => ({
            value: index,
            label: joinDetails(label, value),
          }))}
          value={selectedIndex}
          onSelect={selectAddress}
        />
      )}
      <TextField
        form={form}
        name="location.address"
        label="Address"
        kind="name"
      />
      <TextField form={form} name="location.town" label="Town" kind="name" />
      {location.lat === null ? (
        <PinButton onPin={updateLocation} />
      ) : (
        <>
          <AreaMap pins={[location]} label="Pinned" />
          <Button
            label="Remove pin"
            variant="tinted"
            onPress={() => updateLocation({ lat: null, lng: null })}
          />
        </>
      )}
    </Card>
  );
};

export default JobLocationFields;
