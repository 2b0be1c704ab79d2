/*
 * On a phone a screen that is out of view keeps its layout. In a browser the navigators collapse
 * it, and a list whose rows then have no height draws every one of them.
 */
#root div[style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
