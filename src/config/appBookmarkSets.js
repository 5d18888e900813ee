/** The bookmark sets that the app fills itself. Each keeps its id whatever the user renames it to. */
export const QUICK_SET = {
  id: '00000000-0000-4000-8000-000000000000',
  nameKey: 'bookmarks.quickSetName',
};

export const LOGBOOK_SET = {
  id: '00000000-0000-4000-8000-000000000001',
  nameKey: 'landingFields.logbook.setName',
};
