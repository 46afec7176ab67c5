/** Builds printable pages. Every interpolated string is escaped, so users' text stays text. */
import escapeHtml from 'escape-html';

import type { Language } from '@/locales/language';

export interface Markup {
  source: string;
}

type Content = Markup | string | number | false | undefined | Content[];

export interface PrintDocument {
  /** Without an extension. */
  fileName: string;
  html: string;
}

const BASE_STYLE = `
  @page { size: A4; margin: 12mm; }
  * { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body { margin: 0; color: #1c2024; font: 10pt/1.35 -apple-system, Roboto, Helvetica, Arial, sans-serif; }
  h1 { margin: 0; font-size: 20pt; }
  p { margin: 1mm 0 4mm; }
  table { width: 100%; border-collapse: collapse; }
  tr { break-inside: avoid; }
  .figures th, .figures td { padding: 1.2mm 2mm; border-bottom: 0.2mm solid #cdced6; text-align: left; overflow-wrap: anywhere; }
  .figures th { overflow-wrap: normal; }
  .figures .number { text-align: right; white-space: nowrap; }
  .figures .total td { font-weight: 700; border-top: 0.4mm solid #1c2024; }
`;

function renderContent(content: Content): string {
  if (content === false || content === undefined) return '';
  if (Array.isArray(content)) return content.map(renderContent).join('');
  return typeof content === 'object' ? content.source : escapeHtml(String(content));
}

export function html(parts: TemplateStringsArray, ...contents: Content[]): Markup {
  return { source: parts.map((part, index) => part + renderContent(contents[index])).join('') };
}

interface Page {
  language: Language;
  title: string;
  subtitle: string;
  body: Markup;
  style?: string;
}

export function renderPage({ language, title, subtitle, body, style = '' }: Page): string {
  const styleElement = { source: `<style>${BASE_STYLE}${style}</style>` };
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        ${styleElement}
      </head>
      <body>
        <h1>${title}</h1>
        <p class="subtitle">${subtitle}</p>
        ${body}
      </body>
    </html>`.source;
}

export interface TextTable {
  columns: { label: string; isNumeric: boolean }[];
  rows: string[][];
  totals?: string[];
}

export function renderTable({ columns, rows, totals }: TextTable): Markup {
  const getClassName = (index: number) => (columns[index]?.isNumeric ? 'number' : '');
  const renderCells = (cells: string[]) =>
    cells.map((cell, index) => html`<td class="${getClassName(index)}">${cell}</td>`);
  return html`<table class="figures">
    <thead>
      <tr>
        ${columns.map(({ label }, index) => html`<th class="${getClassName(index)}">${label}</th>`)}
      </tr>
    </thead>
    <tbody>
      ${rows.map(
        (row) =>
          html`<tr>
            ${renderCells(row)}
          </tr>`,
      )}${
        totals &&
        html`<tr class="total">
          ${renderCells(totals)}
        </tr>`
      }
    </tbody>
  </table>`;
}
