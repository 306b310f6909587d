import { getDeviceTimezone } from '../../../../functions/domain/dates';

const US_TIMEZONE_LABELS = {
  'America/New_York': 'Eastern',
  'America/Chicago': 'Central',
  'America/Denver': 'Mountain',
  'America/Phoenix': 'Arizona',
  'America/Los_Angeles': 'Pacific',
  'America/Anchorage': 'Alaska',
  'Pacific/Honolulu': 'Hawaii',
  'America/Puerto_Rico': 'Puerto Rico',
};

export const formatTimezone = timezone =>
  US_TIMEZONE_LABELS[timezone] ?? timezone.replace(/_/g, ' ');

/** Returns the US time zones, the phone's own and `currentTimezone` as `{value, label}`. */
export const listTimezoneOptions = currentTimezone =>
  Array.from(
    new Set([
      ...Object.keys(US_TIMEZONE_LABELS),
      getDeviceTimezone(),
      currentTimezone,
    ]),
    value => ({ value, label: formatTimezone(value) }),
  );
