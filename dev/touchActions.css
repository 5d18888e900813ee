/* A browser decides when a touch starts whether it scrolls. On a phone the list disables scrolling. */
[data-testid='reorder-handle'] {
  touch-action: none;
}
