import BookmarkSheet from '../../components/bookmarks/BookmarkSheet';
import LandingFieldSheet from '../../components/landingFields/LandingFieldSheet';
import RouteControlSheet from '../../components/routes/RouteControlSheet';
import DayThermalSheet from '../../components/soaring/DayThermalSheet';
import FlyMenu from './controls/FlyMenu';

const SHEETS = {
  menu: FlyMenu,
  route: RouteControlSheet,
  bookmark: BookmarkSheet,
  landingFields: LandingFieldSheet,
  thermals: DayThermalSheet,
};

/** `sheet` has the `name` of one of SHEETS, and that sheet's own props. */
export default function FlySheets({ sheet: { name, ...sheetProps }, onOpenSheet, ...actions }) {
  const Sheet = SHEETS[name];
  return (
    <Sheet
      {...sheetProps}
      {...actions}
      onOpenSheet={onOpenSheet}
      onClose={() => onOpenSheet(null)}
    />
  );
}
