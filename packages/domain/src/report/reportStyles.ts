import { LINE_HEIGHT, MIN_ROW_HEIGHT, ROW_PADDING } from './paginateRows';

/** The longer edge of a photo, in CSS pixels. */
const REPORT_PHOTO_EDGE = 68;

/** Paper is white in every theme, and a print renderer has only the system's fonts. */
export const REPORT_STYLES = `
  @page { margin: 40pt; }
  :root { --text: #33291f; --secondary: #6b5e50; --accent: #74553a; --border: #ddd2c0; }
  * { box-sizing: border-box; margin: 0; }
  body {
    color: var(--text);
    font: 10px/${LINE_HEIGHT}px -apple-system, Roboto, 'Segoe UI', Arial, sans-serif;
    font-variant-numeric: tabular-nums;
    overflow-wrap: anywhere;
    -webkit-text-size-adjust: 100%;
  }
  section + section { page-break-before: always; }
  header { display: flex; justify-content: space-between; padding-bottom: 8px; color: var(--secondary); }
  h1, .title { font-family: Georgia, serif; }
  h1 { margin: 16px 0 6px; font-size: 30px; line-height: 38px; }
  .summary { padding-bottom: 20px; font-size: 12px; line-height: 18px; }
  dl { display: flex; margin: 16px 0 12px; border: 1px solid var(--border); border-radius: 12px; }
  dl div { flex: auto; padding: 12px 16px; }
  dl div + div { border-left: 1px solid var(--border); }
  dt, .detail { color: var(--secondary); }
  dd { font-size: 20px; line-height: 26px; font-weight: 600; }
  table { width: 100%; border-collapse: collapse; table-layout: fixed; }
  th, td { padding: ${ROW_PADDING}px 4px; text-align: left; vertical-align: top; }
  th { border-bottom: 2px solid var(--accent); color: var(--accent); }
  tbody tr { height: ${MIN_ROW_HEIGHT}px; border-bottom: 1px solid var(--border); }
  tfoot td { border-top: 2px solid var(--accent); font-weight: 600; }
  .title { font-size: 12px; font-weight: 700; }
  .number { text-align: right; }
  .photo { padding-bottom: 0; color: var(--secondary); font-size: 8px; line-height: 12px; text-align: center; }
  .photo img { display: block; margin-bottom: 1px; width: 100%; height: ${REPORT_PHOTO_EDGE}px; object-fit: contain; }
  .photo div { padding-top: 27px; height: ${REPORT_PHOTO_EDGE}px; border: 1px dashed var(--border); border-radius: 4px; }
`;
