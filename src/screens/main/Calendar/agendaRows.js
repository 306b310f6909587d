import { formatDate } from '../../../../functions/domain/dates';
import { isBookingRequest } from '../../../../functions/domain/jobs/status';
import { joinDetails } from '../../../utils/joinDetails';

const buildSectionRows = ({ title, date, jobs }) => [
  { id: title, type: 'heading', title, isEmpty: jobs.length === 0 },
  ...jobs.map(job => ({
    id: `${title}/${job.id}`,
    type: isBookingRequest(job) ? 'request' : 'job',
    job,
    date,
  })),
];

/** Returns the Calendar's list rows: `days`, then the requests on other days, then the jobs with no date. */
export const buildAgendaRows = ({
  days,
  today,
  bookingRequests,
  unscheduledJobs,
}) => {
  const dayRows = days.flatMap(day =>
    buildSectionRows({
      ...day,
      title: joinDetails(
        day.date === today && 'Today',
        formatDate(day.date, 'cccc, LLL d'),
      ),
    }),
  );
  const listedIds = new Set(dayRows.map(row => row.job?.id));
  const otherSections = [
    {
      title: 'Booking requests',
      jobs: bookingRequests.filter(job => !listedIds.has(job.id)),
    },
    { title: 'To schedule', jobs: unscheduledJobs },
  ].filter(section => section.jobs.length > 0);

  return [
    ...dayRows,
    { id: 'add', type: 'add' },
    ...otherSections.flatMap(buildSectionRows),
  ];
};
