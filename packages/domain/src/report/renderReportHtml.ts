import { escape } from 'es-toolkit';
import type { InsuranceReport, ReportAmount, ReportRow } from './insuranceReport';
import { paginateRows } from './paginateRows';
import { REPORT_STYLES } from './reportStyles';

/** The `src` of each photo that could be loaded, by its key. */
export type PhotoSources = ReadonlyMap<string, string>;

const EMPTY_CELL = '—';

const TABLE_HEAD = `<thead><tr>
<th style="width: 36px">No.</th>
<th style="width: 68px">Photo</th>
<th>Doll</th>
<th style="width: 64px">Condition</th>
<th style="width: 88px">Location</th>
<th style="width: 40px" class="number">Qty</th>
<th style="width: 80px" class="number">Cost</th>
<th style="width: 80px" class="number">Value</th>
</tr></thead>`;

function renderDetail(text: string | null): string {
  return text === null ? '' : `<p class="detail">${escape(text)}</p>`;
}

function renderAmount(amount: ReportAmount | null): string {
  if (amount === null) return EMPTY_CELL;
  return escape(amount.total) + renderDetail(amount.unitAmount && `${amount.unitAmount} each`);
}

function renderPhoto(photo: ReportRow['photo'], photoSources: PhotoSources): string {
  if (photo === null) return '<div>No photo</div>';
  const source = photoSources.get(photo.key);
  if (source === undefined) return '<div>Not loaded</div>';
  const caption = photo.isFromCatalog ? 'Catalog photo' : 'Owner’s photo';
  return `<img alt="" src="${escape(source)}">${caption}`;
}

function renderRow(row: ReportRow, photoSources: PhotoSources): string {
  return `<tr>
<td class="detail">${row.rowNumber}</td>
<td class="photo">${renderPhoto(row.photo, photoSources)}</td>
<td><p class="title">${escape(row.title)}</p>${row.identityLines.map(renderDetail).join('')}</td>
<td>${escape(row.condition ?? EMPTY_CELL)}</td>
<td>${escape(row.storageLocation ?? EMPTY_CELL)}</td>
<td class="number">${row.quantity}</td>
<td class="number">${renderAmount(row.cost)}${renderDetail(row.purchaseDate)}</td>
<td class="number">${renderAmount(row.value)}</td>
</tr>`;
}

function renderSummary(report: InsuranceReport): string {
  const figures = Object.values(report.figures).map(
    ({ label, value }) => `<div><dt>${label}</dt><dd>${escape(value)}</dd></div>`,
  );
  const owner = report.ownerName === null ? '' : `Collection of ${report.ownerName}, `;
  return `<div class="summary">
<h1>Insurance report</h1>
<p>${escape(owner + report.date)}</p>
${renderDetail(report.scope)}
<dl>${figures.join('')}</dl>
<p>${escape(report.valueNote)}</p>
${renderDetail(`Amounts are in ${report.currencyCode}, as recorded by the owner, and cover every piece of a doll.`)}
</div>`;
}

function renderTotals({ figures }: InsuranceReport): string {
  const cells = [figures.pieces, figures.totalCost, figures.totalValue].map(
    ({ value }) => `<td class="number">${escape(value)}</td>`,
  );
  return `<tfoot><tr><td colspan="5">Total of all pages</td>${cells.join('')}</tr></tfoot>`;
}

/** Renders the document that the phone and the website print. */
export function renderReportHtml(report: InsuranceReport, photoSources: PhotoSources): string {
  const pages = paginateRows(report.rows);
  const sections = pages.map((rows, index) => {
    const pageNumber = index + 1;
    return `<section>
<header><span>Vitrine · Insurance report · ${escape(report.date)}</span><span>Page ${pageNumber} of ${pages.length}</span></header>
${pageNumber === 1 ? renderSummary(report) : ''}
<table>${TABLE_HEAD}
<tbody>${rows.map((row) => renderRow(row, photoSources)).join('')}</tbody>
${pageNumber === pages.length ? renderTotals(report) : ''}
</table>
</section>`;
  });
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src * data:; style-src 'unsafe-inline'">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escape(report.title)}</title>
<style>${REPORT_STYLES}</style>
</head>
<body>${sections.join('')}</body>
</html>`;
}
