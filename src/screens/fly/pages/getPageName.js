export function getPageName({ id, name }, t) {
  return name ?? t(`widgets.pages.names.${id}`);
}
