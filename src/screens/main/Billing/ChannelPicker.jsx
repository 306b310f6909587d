import FieldFrame from '../../../components/Form/FieldFrame';
import Chips from '../../../components/Ui/Chips';

/** `choice` is the result of `useChannelChoice`. */
const ChannelPicker = ({
  choice: { options, channel, setChannel, recipient },
}) =>
  recipient ? (
    <FieldFrame label="Send by" hint={`To ${recipient}`}>
      <Chips
        label="Send by"
        options={options}
        value={channel}
        onSelect={setChannel}
      />
    </FieldFrame>
  ) : null;

export default ChannelPicker;
