import {
  formatDetail,
  listEmails,
  listLocations,
  listPhones,
} from '../../../../functions/domain/contacts/details';
import { formatPhone } from '../../../../functions/domain/phones';
import AppText from '../../../components/Ui/AppText';
import Row from '../../../components/Ui/Row';
import { tones } from '../../../theme';
import { joinDetails } from '../../../utils/joinDetails';

const AdditionDetails = ({
  item: { values, notes, combinedRows },
  rowNoun,
}) => {
  const lines = [
    values.company !== values.name && values.company,
    joinDetails(
      ...listPhones(values).map(({ value }) => formatPhone(value)),
      ...listEmails(values).map(formatDetail),
    ),
    joinDetails(...listLocations(values).map(formatDetail)),
    notes.length > 0 &&
      `Notes: ${joinDetails(...notes.flatMap(({ body }) => body.split('\n')))}`,
  ].filter(Boolean);
  return (
    <>
      {lines.map((line, index) => (
        <AppText key={index} variant="secondary" numberOfLines={2}>
          {line}
        </AppText>
      ))}
      {combinedRows.length > 0 && (
        <AppText variant="secondary" color={tones.blue.text}>
          {`Combined with ${rowNoun.toLowerCase()} ${combinedRows.join(', ')}`}
        </AppText>
      )}
    </>
  );
};

const ExistingDetails = ({ item: { newValues } }) => (
  <>
    <AppText variant="secondary">Your contact stays as it is</AppText>
    {newValues.length > 0 && (
      <AppText selectable variant="secondary" color={tones.amber.text}>
        {`Not added to them: ${joinDetails(...newValues)}`}
      </AppText>
    )}
  </>
);

const SkippedDetails = ({ item: { reason } }) => (
  <AppText variant="secondary" color={tones.red.text}>
    {reason}
  </AppText>
);

const DETAILS_BY_OUTCOME = {
  added: AdditionDetails,
  existing: ExistingDetails,
  skipped: SkippedDetails,
};

/** One `item` of the import plan's list named `outcome`. */
const PlanRow = ({ item, outcome, rowNoun }) => {
  const Details = DETAILS_BY_OUTCOME[outcome];
  return (
    <Row
      isCard
      title={(item.values ?? item).name}
      trailing={
        <AppText variant="secondary">{`${rowNoun} ${item.row}`}</AppText>
      }
    >
      <Details item={item} rowNoun={rowNoun} />
    </Row>
  );
};

export default PlanRow;
