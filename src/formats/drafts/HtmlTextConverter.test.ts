import { HtmlTextConverter } from './HtmlTextConverter';

test.each([
  ['blocks become lines', '<h1>One</h1>\n<div><p>Two</p></div>Three', 'One\nTwo\nThree'],
  [
    'a block with only a break is a blank line',
    '<div>One<br/></div><div><br/></div><div>Two</div>',
    'One\n\nTwo',
  ],
  [
    'whitespace collapses across inline elements',
    '<p> One\n  <b> two </b> three</p>',
    'One two three',
  ],
  ['entities are decoded', 'Tea&nbsp;&amp; caf&eacute; &lt;3', 'Tea & café <3'],
  [
    'a link keeps its address',
    '<a href="https://example.com/a">Site</a>',
    'Site (https://example.com/a)',
  ],
  [
    'an address is not repeated',
    '<a href="mailto:a@example.com">a@example.com</a>',
    'a@example.com',
  ],
  [
    'lists keep markers and nesting',
    '<ol><li><div>One</div><ul><li>Inner</li></ul></li><li>Two</li></ol>End',
    '1. One\n  - Inner\n2. Two\nEnd',
  ],
  ['an empty item leaves no marker', '<ul><li></li></ul>End', 'End'],
  [
    'a table row is one line',
    '<table><tr><td><div>A</div></td><td><div><br/></div></td><td><div>C</div></td></tr><tr><td>D</td></tr></table>',
    'A | | C\nD',
  ],
  ['preformatted text keeps its whitespace', '<pre>if a:\n\n    b</pre>', 'if a:\n\n    b'],
  ['styles are left out', '<style>p { color: red }</style>Text', 'Text'],
])('%s', (_name, html, expectedText) => {
  const converter = new HtmlTextConverter();

  converter.writeHtml(html);

  expect(converter.finishText()).toBe(expectedText);
});
