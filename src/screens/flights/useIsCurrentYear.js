import dayjs from 'dayjs';
import { useServices } from '../../context/ServicesContext';

export function useIsCurrentYear(time) {
  return dayjs(time).isSame(useServices().platform.clock.getTime(), 'year');
}
