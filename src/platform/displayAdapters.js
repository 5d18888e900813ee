import { createDisplay } from './createDisplay';
import { createHeading } from './createHeading';

export function createDisplayAdapters({ clock }) {
  return { display: createDisplay(), heading: createHeading(clock) };
}
