import {useQueryClient} from '@tanstack/react-query';
import {isSameDay} from 'date-fns';
import {type ReactElement, useState} from 'react';
import {Button, IconButton, QueryView, ScreenLayout} from '../../components';
import {useToday} from '../../hooks/useToday';
import {useCalendar} from '../../services/plan.api';
import {usePlanReview} from '../../services/proposals.api';
import {planKeys} from '../../services/uploads/sessionUploads';
import {AddSessionSheet} from './calendar/AddSessionSheet';
import {CalendarHero} from './calendar/CalendarHero';
import {DayCard, UpcomingCard} from './calendar/DayCard';
import {PlanActions} from './calendar/PlanActions';
import {RefusedWriteBanners} from './calendar/RefusedWriteBanners';
import {ProposalCard} from './proposals/ProposalCard';

export function PlanScreen(): ReactElement {
  const queryClient = useQueryClient();
  const today = useToday();
  const [chosenDay, setChosenDay] = useState<Date | null>(null);
  const [isAdding, setIsAdding] = useState(false);
  const day = chosenDay ?? today;
  const calendarQuery = useCalendar(day);
  const proposals = usePlanReview().data?.proposals ?? [];

  return (
    <ScreenLayout
      title="Plan"
      hasBackButton={false}
      onRefresh={() =>
        queryClient.refetchQueries({queryKey: planKeys.all, type: 'active'})
      }
      actions={
        <>
          {!isSameDay(day, today) && (
            <Button
              label="Today"
              accessibilityLabel="Go to today"
              variant="header"
              size="small"
              onPress={() => setChosenDay(null)}
            />
          )}
          <IconButton
            icon="plus"
            label="Add a session"
            variant="header"
            onPress={() => setIsAdding(true)}
          />
        </>
      }>
      <CalendarHero
        calendar={calendarQuery.data}
        day={day}
        onSelectDay={setChosenDay}
      />
      <RefusedWriteBanners />
      {proposals.map(proposal => (
        <ProposalCard key={proposal.id} proposal={proposal} />
      ))}
      <QueryView query={calendarQuery}>
        {calendar => (
          <>
            <DayCard
              calendar={calendar}
              day={day}
              onAdd={() => setIsAdding(true)}
            />
            <PlanActions day={day} />
            <UpcomingCard calendar={calendar} day={day} />
          </>
        )}
      </QueryView>
      <AddSessionSheet
        isVisible={isAdding}
        day={day}
        onClose={() => setIsAdding(false)}
      />
    </ScreenLayout>
  );
}
