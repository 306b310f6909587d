import { useState } from 'react';
import { listChecklistSteps } from '../../../../functions/domain/pageChecklist';
import Badge from '../../../components/Ui/Badge';
import Panel from '../../../components/Ui/Panel';
import { usePageContent } from '../../../services/api/webPageApi';
import ChecklistRow from './ChecklistRow';

const COLLAPSED_STEP_COUNT = 3;

const GetFoundPanel = ({ page }) => {
  const { data: content } = usePageContent();
  const [isExpanded, setIsExpanded] = useState(false);
  const steps = listChecklistSteps(page, content);
  const openSteps = steps.filter(step => !step.isDone);
  const shownSteps = isExpanded
    ? steps
    : openSteps.slice(0, COLLAPSED_STEP_COUNT);

  return (
    <Panel
      title="Get found"
      accessory={
        <Badge
          label={`${steps.length - openSteps.length} of ${steps.length} done`}
          tone={openSteps.length > 0 ? 'blue' : 'green'}
        />
      }
      link={{
        label: isExpanded ? 'Show fewer steps' : 'Show all steps',
        onPress: () => setIsExpanded(!isExpanded),
      }}
    >
      {shownSteps.map(step => (
        <ChecklistRow key={step.id} step={step} />
      ))}
    </Panel>
  );
};

export default GetFoundPanel;
