import { PAGE_SIZE } from '../../../services/documents';
import { COLORS_BY_SCHEME } from '../../../ui/theme/colors';

const colors = COLORS_BY_SCHEME.light;

export const INVOICE_CSS = `
@page { size: A4; margin: ${PAGE_SIZE.margin}pt; }
@media screen { body { padding: ${PAGE_SIZE.margin}pt; } }
* { box-sizing: border-box; margin: 0; }
body {
  background: ${colors.surface};
  color: ${colors.text};
  font: 14px/1.5 Pretendard, 'Apple SD Gothic Neo', 'Noto Sans CJK KR', sans-serif;
  word-break: keep-all;
  overflow-wrap: anywhere;
  -webkit-print-color-adjust: exact;
  -webkit-text-size-adjust: 100%;
}
h1 { font-size: 40px; line-height: 1.15; letter-spacing: -1px; }
h2, dt, thead th, .detail { color: ${colors.secondaryText}; font-size: 12.5px; font-weight: 400; }
dl div { display: flex; align-items: baseline; justify-content: space-between; gap: 32px; }
dd, .amount { font-variant-numeric: tabular-nums; text-align: right; white-space: nowrap; }

header { display: flex; align-items: flex-end; justify-content: space-between; }
header dd { font-variant-numeric: normal; font-weight: 600; }
.parties { display: flex; gap: 32px; margin-top: 24px; padding-top: 22px; border-top: 3px solid; }
.parties section { flex: 1; }
.name { margin: 2px 0; font-size: 18px; font-weight: 700; }

.summary { margin: 28px 0; padding: 22px 26px; border-radius: 14px; background: ${colors.fill}; }
.summary div { display: flex; align-items: baseline; justify-content: space-between; gap: 24px; }
.summary strong { font-size: 34px; line-height: 1.35; letter-spacing: -0.6px; }
.summary .detail { white-space: nowrap; }

table { width: 100%; border-collapse: collapse; }
tr { break-inside: avoid; }
th, td { padding: 10px 0 10px 20px; text-align: left; vertical-align: top; white-space: nowrap; }
th:first-child, td:first-child { width: 46%; padding-left: 0; white-space: normal; }
th { border-bottom: 1px solid ${colors.text}; }
td { border-bottom: 1px solid ${colors.border}; }
td b { font-weight: 600; }

footer { padding-top: 16px; break-inside: avoid; }
.totals { width: 50%; margin-left: auto; }
.totals div { padding: 3px 0; }
.totals div:last-child { margin-top: 10px; padding-top: 12px; border-top: 1px solid; }
.totals div:last-child * { color: inherit; font-size: 17px; font-weight: 700; }
.account { margin: 32px 0 24px; padding: 18px 26px; border: 1px solid ${colors.disabledText}; border-radius: 14px; }
`;
