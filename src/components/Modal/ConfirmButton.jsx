import { useState } from 'react';
import Button from '../Ui/Button';
import ConfirmDialog from './ConfirmDialog';

/** A Button that opens a ConfirmDialog. Both show `icon`; the remaining props go to the dialog. */
const ConfirmButton = ({ label, variant, icon, ...dialogProps }) => {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        label={label}
        variant={variant}
        icon={icon}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ConfirmDialog
          icon={icon}
          onClose={() => setIsOpen(false)}
          {...dialogProps}
        />
      )}
    </>
  );
};

export default ConfirmButton;
