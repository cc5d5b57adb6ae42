import { toPlainText } from '../plainText';

it.each([
  ['line breaks', '<b>Agenda</b><br>Budget\nDates', 'Agenda\nBudget\nDates'],
  ['paragraphs', '<p>One</p><div><p>Two</p></div>', 'One\nTwo'],
  ['a list', 'Bring:<ul><li>Ladder</li><li><p>Level</p></li></ul>', 'Bring:\n• Ladder\n• Level'],
  ['table cells', '<table><tr><td>Code</td><td>4711</td></tr></table>', 'Code 4711'],
  [
    'a named link',
    '<a href="https://example.com/?a=1&amp;b=2">Plans</a>',
    'Plans (https://example.com/?a=1&b=2)',
  ],
  [
    'a link that shows its address',
    '<a href="https://example.com">https://<wbr>example.com</a>',
    'https://example.com',
  ],
  [
    'character references',
    '<p>Caf&#233;&nbsp;&#x1F600; &lt;b&gt; &other;</p>',
    'Café 😀 <b> &other;',
  ],
  [
    'an address in angle brackets',
    'Maya <maya@example.com><br><https://example.com>',
    'Maya <maya@example.com>\n<https://example.com>',
  ],
  [
    'an Outlook document',
    '<html><head><style>p { margin: 0 }</style></head>\r\n<body><!-- note --><p>Site\r\nvisit<o:p></o:p></p></body></html>',
    'Site visit',
  ],
])('converts %s', (_, html, expectedText) => {
  expect(toPlainText(html)).toBe(expectedText);
});

it.each([
  'Join<https://example.com/meet>',
  ' width < 90 and height > 200\n',
  'Dear <name>, R&amp;D',
])('keeps the plain text %j', (text) => {
  expect(toPlainText(text)).toBe(text);
});
