import Chips from '../Ui/Chips';
import FieldFrame from './FieldFrame';
import { getFieldState } from './getFieldState';

/** One of `options`, `[{value, label}]`, as chips. */
const ChoiceField = ({ form, name, label, options, ...frameProps }) => {
  const { value, error, setValue } = getFieldState(form, name);
  return (
    <FieldFrame label={label} error={error} {...frameProps}>
      <Chips
        label={label}
        options={options}
        value={value}
        onSelect={setValue}
      />
    </FieldFrame>
  );
};

export default ChoiceField;
