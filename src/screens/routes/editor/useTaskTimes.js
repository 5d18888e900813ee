import { useState } from 'react';
import { useServices } from '../../../context/ServicesContext';
import { createSchedule, findDeadline, listGateTimes } from '../../../domain/task/schedule';

/** Returns `now`, and the epoch `gateTimes` and `deadline` (or null) that a task has today. */
export function useTaskTimes(task) {
  const { clock } = useServices().platform;
  const [now] = useState(() => clock.getTime());
  const schedule = createSchedule(task);
  const deadline = task.deadlineS === null ? null : findDeadline(schedule, now);
  return { now, gateTimes: listGateTimes(schedule, now), deadline };
}
