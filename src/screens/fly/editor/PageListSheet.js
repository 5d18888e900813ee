import { useState } from 'react';
import { View } from 'react-native';
import AppPressable from '../../../components/AppPressable';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import IconButton from '../../../components/IconButton';
import BottomSheet from '../../../components/overlays/BottomSheet';
import ConfirmDialog from '../../../components/overlays/ConfirmDialog';
import NameDialog from '../../../components/overlays/NameDialog';
import { useServices } from '../../../context/ServicesContext';
import { isValidPageList, listStandardPages, movePageUp } from '../../../domain/layout/pages';
import { useTranslator } from '../../../hooks/useSettings';
import { getPageName } from '../pages/getPageName';

const KINDS_WITH_HINT = ['thermal', 'race', 'hike'];

/** Chooses the page to edit, and adds, renames, reorders and deletes the pages of `draft`. */
export default function PageListSheet({ draft, onClose }) {
  const t = useTranslator();
  const { createUuid } = useServices().platform;
  // `{ name: 'add' }`, or `{ name, page }` of 'rename' or 'delete'.
  const [dialog, setDialog] = useState(null);
  const closeDialog = () => setDialog(null);
  const { pages } = draft;
  const standardPages = listStandardPages(draft.category);
  const deletedPages = standardPages.filter(({ id }) => pages.every((page) => page.id !== id));

  function addPage(name) {
    draft.addPage({ id: createUuid(), kind: standardPages[0].kind, name });
    onClose();
  }

  return (
    <BottomSheet
      title={t('widgets.pages.title')}
      footer={
        <Button
          icon="add"
          label={t('widgets.pages.add')}
          onPress={() => setDialog({ name: 'add' })}
        />
      }
      onClose={onClose}
    >
      <AppText variant="secondary">{t('widgets.pages.instructions')}</AppText>
      <Card>
        {pages.map((page, index) => (
          <PageRow
            key={page.id}
            page={page}
            isEdited={page.id === draft.page.id}
            canMove={index > 0}
            canDelete={isValidPageList(pages.filter((other) => other !== page))}
            onSelect={() => {
              draft.selectPage(page.id);
              onClose();
            }}
            onMove={() => draft.setPages(movePageUp(pages, index))}
            onRename={() => setDialog({ name: 'rename', page })}
            onDelete={() => setDialog({ name: 'delete', page })}
          />
        ))}
      </Card>
      {deletedPages.map((page) => (
        <Button
          key={page.id}
          variant="secondary"
          icon="arrow-undo-outline"
          label={t('widgets.pages.restore', { name: getPageName(page, t) })}
          onPress={() => draft.addPage(page)}
        />
      ))}
      {dialog?.name === 'add' && (
        <NameDialog title={t('widgets.pages.addTitle')} onSave={addPage} onClose={closeDialog} />
      )}
      {dialog?.name === 'rename' && (
        <NameDialog
          title={t('widgets.pages.renameTitle')}
          initialName={getPageName(dialog.page, t)}
          onSave={(name) => draft.renamePage(dialog.page.id, name)}
          onClose={closeDialog}
        />
      )}
      {dialog?.name === 'delete' && (
        <ConfirmDialog
          title={t('widgets.pages.deleteTitle', { name: getPageName(dialog.page, t) })}
          message={t('widgets.pages.deleteMessage')}
          onConfirm={() => draft.deletePage(dialog.page.id)}
          onClose={closeDialog}
        />
      )}
    </BottomSheet>
  );
}

function PageRow({ page, isEdited, canMove, canDelete, onSelect, onMove, onRename, onDelete }) {
  const t = useTranslator();
  const name = getPageName(page, t);
  const getButtonProps = (action) => ({
    variant: 'large',
    tone: 'mutedForeground',
    label: t(`widgets.pages.${action}`, { name }),
  });
  return (
    <View className="flex-row items-center">
      <AppPressable
        role="button"
        aria-label={t('widgets.pages.edit', { name })}
        className="min-h-[62px] flex-1 justify-center gap-0.5 py-2 pl-3.5 active:bg-control"
        onPress={onSelect}
      >
        <AppText variant="rowTitle" tone={isEdited ? 'accent' : 'foreground'} numberOfLines={2}>
          {name}
        </AppText>
        {KINDS_WITH_HINT.includes(page.kind) && (
          <AppText variant="secondary">{t(`widgets.pages.hints.${page.kind}`)}</AppText>
        )}
      </AppPressable>
      <IconButton
        {...getButtonProps('moveUp')}
        icon="arrow-up"
        disabled={!canMove}
        onPress={onMove}
      />
      <IconButton {...getButtonProps('rename')} icon="pencil" onPress={onRename} />
      <IconButton
        {...getButtonProps('delete')}
        icon="trash-outline"
        disabled={!canDelete}
        onPress={onDelete}
      />
    </View>
  );
}
