import { View } from 'react-native';
import { suggestServices } from '../../../../functions/domain/jobs/services';
import TextField from '../../../components/Form/TextField';
import Chips from '../../../components/Ui/Chips';
import { useKnownServices } from '../../../services/api/jobsApi';

/** The form's `service`: free text, with the account's services as suggestions. */
const ServiceField = ({ form }) => {
  const { data: services } = useKnownServices();
  const suggestions = suggestServices(services, form.values.service);
  return (
    <View>
      <TextField
        form={form}
        name="service"
        label="Service"
        placeholder="Kind of work, for your web page"
      />
      {suggestions.length > 0 && (
        <Chips
          isScrollable
          label="Suggested services"
          options={suggestions.map(value => ({ value, label: value }))}
          value={form.values.service}
          onSelect={service => form.setFieldValue('service', service)}
        />
      )}
    </View>
  );
};

export default ServiceField;
