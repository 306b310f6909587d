import { listChecklistSteps } from '../../../../functions/domain/pageChecklist';
import Panel from '../../../components/Ui/Panel';
import { useBusinessPage } from '../../../services/api/webPageApi';
import ChecklistRow from './ChecklistRow';

// These steps depend only on the page, not on its posts, reviews or qualifications.
const ESSENTIAL_STEP_IDS = ['headline', 'phone', 'publish'];
const NO_CONTENT = { posts: [], reviews: [], qualifications: [] };

/** Home's list of what the web page still lacks before it can bring a lead. */
const PageSetupPanel = () => {
  const { data: page } = useBusinessPage();
  const steps = page ? listChecklistSteps(page, NO_CONTENT) : [];
  const openSteps = steps.filter(
    ({ id, isDone }) => ESSENTIAL_STEP_IDS.includes(id) && !isDone,
  );

  return openSteps.length > 0 ? (
    <Panel title="Set up your web page">
      {openSteps.map(step => (
        <ChecklistRow key={step.id} step={step} />
      ))}
    </Panel>
  ) : null;
};

export default PageSetupPanel;
