import {createHtml} from './createHtml';
import {DOCUMENT_STYLE} from './documentStyle';

/** Returns the source of a complete HTML document around the markup `content`. */
export function renderDocument({i18n, documentType, title, subtitle, content}) {
  return createHtml`<!doctype html>
    <html lang="${i18n.language}">
      <head><meta charset="utf-8"><title>${title}</title>${DOCUMENT_STYLE}</head>
      <body>
        <header>
          <strong>${i18n.t('common.appName')} · ${documentType}</strong>
          <h1>${title}</h1>
          <p class="secondary">${subtitle}</p>
        </header>
        ${content}
      </body>
    </html>`.source;
}

export function renderBarRow({label, detail, valueText, percentage, note}) {
  return createHtml`
    <div class="bar-row">
      <div class="bar-label">
        <span><strong>${label}</strong> <span class="secondary">${detail}</span></span>
        <strong>${valueText}</strong>
      </div>
      <div class="track">${percentage > 0 ? createHtml`<div class="fill" style="width: ${percentage}%"></div>` : ''}</div>
      ${note ? createHtml`<p class="note text">${note}</p>` : ''}
    </div>`;
}
