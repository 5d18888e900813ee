import { useStore } from 'zustand';
import { useServices } from '../../context/ServicesContext';
import ImportItemSheet from './ImportItemSheet';
import ImportKindSheet from './ImportKindSheet';
import ImportProgressDialog from './ImportProgressDialog';
import ImportReport from './ImportReport';

const DIALOG_COMPONENTS = {
  progress: ImportProgressDialog,
  kind: ImportKindSheet,
  items: ImportItemSheet,
  report: ImportReport,
};

/** Shows the import's dialog above whichever screen is open. */
export default function FileDialogHost() {
  const { dialog, isHidden, isProgressHidden } = useStore(useServices().importDialogs.store);
  if (dialog === null || isHidden || (dialog.type === 'progress' && isProgressHidden)) {
    return null;
  }
  const Dialog = DIALOG_COMPONENTS[dialog.type];
  return <Dialog {...dialog} />;
}
