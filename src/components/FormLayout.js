import { useIsLandscape } from '../hooks/useIsLandscape';
import { useTranslator } from '../hooks/useSettings';
import AppText from './AppText';
import Button from './Button';
import Header from './Header';
import ScreenFooter from './ScreenFooter';
import ScrollContent from './ScrollContent';

/**
 * A screen with a scrolling form, whose Save button and error notice stay in view. In landscape the
 * keyboard leaves no room for a footer, so the button is in the header.
 */
export default function FormLayout({
  title,
  headerAction,
  hasErrors = false,
  saveButtonProps,
  children,
}) {
  const t = useTranslator();
  const isLandscape = useIsLandscape();
  const saveButton = (
    <Button label={t('common.save')} isCompact={isLandscape} {...saveButtonProps} />
  );
  return (
    <>
      <Header title={title} hasBackButton>
        {headerAction}
        {isLandscape && saveButton}
      </Header>
      <ScrollContent>{children}</ScrollContent>
      {hasErrors && (
        <AppText variant="secondary" tone="danger" className="px-4 py-1 text-center">
          {t('common.invalidForm')}
        </AppText>
      )}
      {!isLandscape && <ScreenFooter>{saveButton}</ScreenFooter>}
    </>
  );
}
