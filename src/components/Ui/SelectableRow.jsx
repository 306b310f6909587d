import Circle from 'lucide-react-native/icons/circle';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { colors } from '../../theme';
import Row from './Row';
import Touchable from './Touchable';

const ICONS = {
  checkbox: { selected: SquareCheck, unselected: Square },
  radio: { selected: CircleDot, unselected: Circle },
};

/** A Row that is a checkbox or, with `role="radio"`, one of several choices. */
const SelectableRow = ({
  role = 'checkbox',
  isSelected,
  onPress,
  ...rowProps
}) => {
  const Icon = ICONS[role][isSelected ? 'selected' : 'unselected'];
  const color = isSelected ? colors.accent : colors.inputOutline;
  return (
    <Touchable role={role} aria-checked={isSelected} onPress={() => onPress()}>
      <Row leading={<Icon color={color} size={24} />} {...rowProps} />
    </Touchable>
  );
};

export default SelectableRow;
