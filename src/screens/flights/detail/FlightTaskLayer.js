import { useQuery } from '@tanstack/react-query';
import CylinderLayer from '../../../components/map/CylinderLayer';
import { useServices } from '../../../context/ServicesContext';
import { createCourse } from '../../../domain/task/course';

function addCourse(route) {
  return route && { route, course: createCourse(route) };
}

/** The cylinders of the task that the flight is scored against. */
export default function FlightTaskLayer({ flightId }) {
  const { flightTasks } = useServices();
  const { data } = useQuery({
    queryKey: ['flightTasks', flightId],
    queryFn: async () => addCourse(await flightTasks.getFlightTask(flightId)),
    structuralSharing: false,
  });
  return data ? <CylinderLayer id="flight-task" {...data} /> : null;
}
