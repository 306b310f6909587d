import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import FieldFrame from '../../../components/Form/FieldFrame';
import Sheet from '../../../components/Modal/Sheet';
import Banner from '../../../components/Ui/Banner';
import Button from '../../../components/Ui/Button';
import Chips from '../../../components/Ui/Chips';
import IconButton from '../../../components/Ui/IconButton';
import Segments from '../../../components/Ui/Segments';
import SwitchRow from '../../../components/Ui/SwitchRow';
import { joinDetails } from '../../../utils/joinDetails';
import { KIND_OPTIONS, STAGE_BADGES, STAGE_OPTIONS } from './stageDisplay';

export const NO_FILTERS = {
  kind: null,
  stage: null,
  source: null,
  archived: false,
};

const ORDER_OPTIONS = [
  { value: 'name', label: 'Name' },
  { value: 'activity', label: 'Latest activity' },
];

/** `filters` is `NO_FILTERS`' fields plus `order`. `onChange` gets the fields that changed. */
const ContactFilters = ({ filters, onChange }) => {
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  const summary = joinDetails(
    filters.archived && 'Archived',
    filters.stage && `Stage: ${STAGE_BADGES[filters.stage].label}`,
    filters.source !== null && `Source: ${filters.source || 'none'}`,
  );

  return (
    <>
      <View style={styles.row}>
        <Chips
          isScrollable
          label="Show"
          options={[{ value: null, label: 'All' }, ...KIND_OPTIONS]}
          value={filters.kind}
          onSelect={kind => onChange({ kind })}
        />
        <IconButton
          label="Filter and sort"
          icon={SlidersHorizontal}
          onPress={() => setIsOpen(true)}
        />
      </View>
      {summary ? (
        <Banner
          tone="blue"
          text={summary}
          action={{ label: 'Show all', onPress: () => onChange(NO_FILTERS) }}
        />
      ) : null}
      {isOpen && (
        <Sheet
          title="Filter and sort"
          onClose={closeSheet}
          footer={<Button label="Done" onPress={closeSheet} />}
        >
          <FieldFrame label="Sort by">
            <Segments
              label="Sort by"
              options={ORDER_OPTIONS}
              value={filters.order}
              onSelect={order => onChange({ order })}
            />
          </FieldFrame>
          <FieldFrame label="Stage">
            <Chips
              label="Stage"
              options={[{ value: null, label: 'Any' }, ...STAGE_OPTIONS]}
              value={filters.stage}
              onSelect={stage => onChange({ stage })}
            />
          </FieldFrame>
          <SwitchRow
            label="Archived"
            hint="Show only the contacts you've archived"
            value={filters.archived}
            onChange={archived => onChange({ archived })}
          />
        </Sheet>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between', gap: 8 },
});

export default memo(ContactFilters);
