import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useRef, useState } from 'react';
import { formatDate } from '../../../../functions/domain/dates';
import IconButton from '../../../components/Ui/IconButton';
import PagedList from '../../../components/Ui/PagedList';
import Screen from '../../../components/Ui/Screen';
import Segments from '../../../components/Ui/Segments';
import WeekStrip from '../../../components/Ui/WeekStrip';
import { useToday } from '../../../hooks/useToday';
import { useBookingRequests } from '../../../services/api/bookingsApi';
import {
  useUnscheduledJobs,
  useWeekAgenda,
} from '../../../services/api/jobsApi';
import { useSyncStatus } from '../../../services/api/syncApi';
import AgendaRow from './AgendaRow';
import { buildAgendaRows } from './agendaRows';
import WeekNavigator from './WeekNavigator';

const VIEW_OPTIONS = [
  { value: 'day', label: 'Day' },
  { value: 'week', label: 'Week' },
];

const CalendarScreen = ({ navigation, route }) => {
  const today = useToday();
  const date = route.params?.date ?? today;
  const [view, setView] = useState('day');
  const { data: week } = useWeekAgenda(date);
  const { data: bookingRequests } = useBookingRequests();
  const { data: unscheduledJobs } = useUnscheduledJobs();
  const isLoading = useSyncStatus(
    status => !status.isFilled && !status.isOffline,
  );

  const listRef = useRef(null);
  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [date, view]);

  const isDayView = view === 'day';
  const days = isDayView ? week.filter(day => day.date === date) : week;
  const rows = buildAgendaRows({
    days,
    today,
    bookingRequests,
    unscheduledJobs,
  });

  // With no `date` parameter the calendar follows midnight.
  const setDate = newDate =>
    navigation.setParams({ date: newDate === today ? undefined : newDate });
  const openDay = newDate => {
    setDate(newDate);
    setView('day');
  };
  const addJob = () => navigation.navigate('JobForm', { date });

  return (
    <Screen
      title="Calendar"
      isScrollable={false}
      headerAction={
        <>
          <IconButton
            label="Availability"
            icon={Clock}
            variant="outline"
            onPress={() => navigation.navigate('Availability')}
          />
          <IconButton
            label="New job"
            icon={Plus}
            variant="primary"
            onPress={addJob}
          />
        </>
      }
      toolbar={
        <>
          <Segments
            label="View"
            options={VIEW_OPTIONS}
            value={view}
            onSelect={setView}
          />
          <WeekNavigator date={date} today={today} onChange={setDate} />
          <WeekStrip
            days={week}
            today={today}
            value={isDayView ? date : null}
            onSelect={openDay}
          />
        </>
      }
    >
      <PagedList
        ref={listRef}
        list={{ rows: rows.some(row => row.job) ? rows : [], isLoading }}
        getItemType={row => row.type}
        renderRow={row => <AgendaRow row={row} onAddJob={addJob} />}
        empty={{
          icon: CalendarDays,
          title: isDayView
            ? `No jobs on ${formatDate(date, 'cccc, LLL d')}`
            : 'No jobs this week',
          message: 'Jobs you add and times that customers ask for show here.',
          action: { label: 'Add a job', onPress: addJob },
        }}
      />
    </Screen>
  );
};

export default CalendarScreen;
