/*
 * On a phone, a covered screen keeps its layout. In a browser the stack navigator sets
 * `display: none`, so FlashList measures every row as 0 high and mounts all of them.
 */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
