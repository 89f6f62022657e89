import {LIGHT_COLORS as colors} from '../../constants/colors';
import {TEXT_VARIANTS} from '../../constants/typography';
import {createHtml} from './createHtml';

const HEADING_FONT = TEXT_VARIANTS.heading.fontFamily;
const BODY_FONT = TEXT_VARIANTS.body.fontFamily;

// iOS finds the app's fonts by name, and Android by a URL relative to the app's assets.
function renderFontFace(name) {
  return createHtml`@font-face { font-family: '${name}'; src: local('${name}'), url('fonts/${name}.ttf'); }`;
}

// Bars are borders, because print renderers may omit background colours.
export const DOCUMENT_STYLE = createHtml`<style>
  ${[HEADING_FONT, BODY_FONT].map(renderFontFace)}
  @page { margin: 16mm; }
  * { box-sizing: border-box; margin: 0; }
  body { font: 10.5pt/1.45 '${BODY_FONT}', sans-serif; color: ${colors.textPrimary}; word-break: break-word; }
  h1, h2, strong { font-family: '${HEADING_FONT}', sans-serif; font-weight: normal; }
  h1 { font-size: 21pt; line-height: 1.25; }
  h2 { font-size: 13pt; margin: 18pt 0 4pt; break-after: avoid; }
  header { padding-bottom: 12pt; margin-bottom: 14pt; border-bottom: 2pt solid ${colors.primary}; }
  header strong, .score { color: ${colors.primary}; }
  .secondary { color: ${colors.textSecondary}; }
  .unbroken { break-inside: avoid; }
  .columns { display: flex; gap: 10pt; }
  .columns > * { flex: 1; min-width: 0; }
  .tile { padding: 10pt 12pt; border: 1pt solid ${colors.border}; border-radius: 9pt; }
  .number { display: block; font-size: 26pt; line-height: 1.25; }
  .bar-row { padding: 6pt 0; break-inside: avoid; }
  .bar-label { display: flex; justify-content: space-between; gap: 12pt; margin-bottom: 3pt; }
  .bar-label > strong { flex: none; }
  .track, .fill { border-radius: 3pt; }
  .track { position: relative; border: 3pt solid ${colors.track}; }
  .fill { position: absolute; top: -3pt; left: -3pt; box-sizing: content-box; border: 3pt solid ${colors.primary}; }
  .text { white-space: pre-wrap; }
  .note { margin-top: 6pt; padding-left: 8pt; border-left: 2pt solid ${colors.border}; }
  .signatures { gap: 28pt; padding-top: 56pt; }
  .signatures > div { padding-top: 4pt; border-top: 1pt solid ${colors.textPrimary}; }
</style>`;
