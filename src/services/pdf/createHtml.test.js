import {createHtml} from './createHtml';

it('escapes an interpolated string', () => {
  expect(createHtml`<p>${`<b>"A" & 'B'</b>`}</p>`.source).toBe(
    '<p>&lt;b&gt;&quot;A&quot; &amp; &#39;B&#39;&lt;/b&gt;</p>',
  );
});

it('does not escape nested markup again', () => {
  const items = ['a&b', 'c'].map(text => createHtml`<li>${text}</li>`);
  expect(createHtml`<ul>${items}</ul>`.source).toBe('<ul><li>a&amp;b</li><li>c</li></ul>');
});

it('renders null as an empty string and 0 as a number', () => {
  expect(createHtml`[${null}][${0}]`.source).toBe('[][0]');
});
