import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {ListRow, Pill} from '../../components';
import type {PlannedSession} from '../../services/plan.api';
import {describeWorkout, SESSION_STATES, SESSION_TYPES} from './sessions';

/** Opens the session. `prefix` starts the subtitle, for example with the day. */
export function SessionRow({
  session,
  prefix,
}: {
  session: PlannedSession;
  prefix?: string;
}): ReactElement {
  const navigation = useNavigation();
  const {id: sessionId, date, state} = session;
  return (
    <ListRow
      icon={SESSION_TYPES[session.type].icon}
      tone={state === 'skipped' ? 'neutral' : 'primary'}
      title={session.title}
      subtitle={[prefix, describeWorkout(session)].filter(Boolean).join(' · ')}
      accessory={
        state === 'planned' ? undefined : <Pill {...SESSION_STATES[state]} />
      }
      onPress={() => navigation.navigate('PlannedSession', {sessionId, date})}
    />
  );
}
