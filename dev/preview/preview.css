/* Makes two controls that a phone draws natively resemble their native form in a browser. */

/* The stack header's side margins. */
div:has(> div > h1[aria-level='1']) {
  padding-inline: 4px 12px;
}

/* The switch's track and thumb. */
div:has(> input[role='switch']) > div:first-child {
  left: -3px;
  width: 46px;
  height: 26px;
  border-radius: 13px !important;
}

div:has(> input[role='switch']) > div:nth-child(2) {
  background-color: #fff !important;
}
