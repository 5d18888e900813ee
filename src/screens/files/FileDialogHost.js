import { useStore } from 'zustand';
import { useServices } from '../../context/ServicesContext';
import ImportItemSheet from './ImportItemSheet';
import ImportKindSheet from './ImportKindSheet';
import ImportOptionSheet from './ImportOptionSheet';
import ImportProgressDialog from './ImportProgressDialog';
import ImportReport from './ImportReport';

const QUESTION_SHEETS = {
  kind: ImportKindSheet,
  items: ImportItemSheet,
  options: ImportOptionSheet,
};

/** Shows the import's dialog above whichever screen is open. */
export default function FileDialogHost() {
  const { store } = useServices().importDialogs;
  const { question, progress, results, isHidden, isProgressHidden } = useStore(store);
  if (isHidden) {
    return null;
  }
  if (question !== null) {
    const QuestionSheet = QUESTION_SHEETS[question.type];
    return <QuestionSheet {...question} />;
  }
  if (progress !== null) {
    return isProgressHidden ? null : <ImportProgressDialog {...progress} />;
  }
  return results.length > 0 ? <ImportReport results={results} /> : null;
}
