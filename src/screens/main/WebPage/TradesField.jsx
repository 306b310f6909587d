import { useState } from 'react';
import { listTrades } from '../../../../functions/domain/trades';
import { getFieldState } from '../../../components/Form/getFieldState';
import PickerBox from '../../../components/Form/PickerBox';
import TradesSheet from './TradesSheet';

/** The form's `trades`: ids in the order they were chosen. */
const TradesField = ({ form }) => {
  const [isOpen, setIsOpen] = useState(false);
  const { value, error, setValue } = getFieldState(form, 'trades');
  const trades = listTrades(value);

  return (
    <>
      <PickerBox
        label="Trades"
        text={trades.map(trade => trade.label).join(', ')}
        error={error}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <TradesSheet
          tradeIds={trades.map(trade => trade.id)}
          onChange={setValue}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
};

export default TradesField;
