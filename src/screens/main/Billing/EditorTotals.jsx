import { useState } from 'react';
import { useAccount } from '../../../context/AccountContext';
import { TaxRateSheet } from '../Settings/SettingSheets';
import TotalsPanel from './TotalsPanel';

/** The `totals` of `form`. An account with no tax rate can set one here, which `form` then takes. */
const EditorTotals = ({ form, totals }) => {
  const account = useAccount();
  const [isSettingRate, setIsSettingRate] = useState(false);
  const lacksRate =
    account.taxRatePct === 0 && totals.lines.some(line => line.taxable);
  const link = {
    label: 'Charge tax? Set your rate',
    onPress: () => setIsSettingRate(true),
  };

  return (
    <>
      <TotalsPanel record={totals} link={lacksRate ? link : null} />
      {isSettingRate && (
        <TaxRateSheet
          onSaved={({ taxRatePct }) =>
            form.setFieldValue('taxRatePct', String(taxRatePct))
          }
          onClose={() => setIsSettingRate(false)}
        />
      )}
    </>
  );
};

export default EditorTotals;
