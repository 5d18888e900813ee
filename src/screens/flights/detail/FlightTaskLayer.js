import { useQuery } from '@tanstack/react-query';
import CylinderLayer from '../../../components/map/CylinderLayer';
import { useServices } from '../../../context/ServicesContext';
import { createCourseInSteps } from '../../../domain/task/course';
import { runStepsInSlices } from '../../../utils/runSteps';

async function addCourse(route, clock) {
  return route && { route, course: await runStepsInSlices(createCourseInSteps(route), clock) };
}

/** The cylinders of the task that the flight is scored against. */
export default function FlightTaskLayer({ flightId }) {
  const { flightTasks, platform } = useServices();
  const { data } = useQuery({
    queryKey: ['flightTasks', flightId],
    queryFn: async () => addCourse(await flightTasks.getFlightTask(flightId), platform.clock),
    structuralSharing: false,
  });
  return data ? <CylinderLayer id="flight-task" {...data} /> : null;
}
