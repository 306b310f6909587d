import SwitchRow from '../Ui/SwitchRow';
import { getFieldState } from './getFieldState';

const SwitchField = ({ form, name, ...rowProps }) => {
  const { value, setValue } = getFieldState(form, name);
  return <SwitchRow value={value} onChange={setValue} {...rowProps} />;
};

export default SwitchField;
