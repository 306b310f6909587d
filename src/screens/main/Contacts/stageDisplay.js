import { STAGES } from '../../../../functions/domain/contacts/stages';

export const STAGE_BADGES = {
  new: { label: 'New', tone: 'blue' },
  contacted: { label: 'Contacted', tone: 'neutral' },
  quoted: { label: 'Quoted', tone: 'amber' },
  won: { label: 'Won', tone: 'green' },
  lost: { label: 'Lost', tone: 'red' },
};

export const KIND_BADGES = {
  lead: { label: 'Lead', tone: 'neutral' },
  customer: { label: 'Customer', tone: 'green' },
};

export const STAGE_OPTIONS = STAGES.map(value => ({
  value,
  label: STAGE_BADGES[value].label,
}));

export const KIND_OPTIONS = Object.entries(KIND_BADGES).map(
  ([value, { label }]) => ({ value, label }),
);

/** Returns the Badge props of `contact`. A customer shows a stage only while new work is open. */
export const getContactBadge = ({ kind, stage }) =>
  stage === null || (kind === 'customer' && ['won', 'lost'].includes(stage))
    ? KIND_BADGES[kind]
    : STAGE_BADGES[stage];
