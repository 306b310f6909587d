import { listTotalRows } from '../../../../functions/domain/billing/documents';
import DetailRow from '../../../components/Ui/DetailRow';
import Panel from '../../../components/Ui/Panel';

const TotalsPanel = ({ record, link }) => (
  <Panel link={link}>
    {listTotalRows(record).map(row => (
      <DetailRow key={row.label} {...row} />
    ))}
  </Panel>
);

export default TotalsPanel;
