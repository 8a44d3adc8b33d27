// JavaScript, because a worker thread loads this file without the TypeScript loader of its parent.
import { createRequire } from 'node:module';
import pdfmake from 'pdfmake';

const require = createRequire(import.meta.url);
const fontPaths = {
  normal:
    require.resolve('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf'),
  bold: require.resolve('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf'),
};

// The standard PDF fonts lack letters such as ễ and Ł.
pdfmake.setFonts({ Inter: fontPaths });
pdfmake.setUrlAccessPolicy(() => false);
pdfmake.setLocalAccessPolicy(path => Object.values(fontPaths).includes(path));

/**
 * @param {string} ruleColor
 * @returns {import('pdfmake/interfaces.js').CustomTableLayout}
 */
function createRuledLayout(ruleColor) {
  return {
    hLineWidth: lineIndex => (lineIndex === 0 ? 0 : 0.75),
    hLineColor: () => ruleColor,
    vLineWidth: () => 0,
    paddingLeft: columnIndex => (columnIndex === 0 ? 0 : 10),
    paddingRight: () => 0,
    paddingTop: () => 4,
    paddingBottom: () => 2.5,
  };
}

/**
 * @param {import('pdfmake/interfaces.js').ContentColumns} footer
 * @returns {import('pdfmake/interfaces.js').DynamicContent}
 */
function addPageNumber(footer) {
  return (pageNumber, pageCount) => ({
    ...footer,
    columns: [
      ...structuredClone(footer.columns),
      {
        text: `Page ${pageNumber} of ${pageCount}`,
        width: 70,
        alignment: 'right',
      },
    ],
  });
}

/**
 * @param {import('./renderPdf.ts').RenderTask} task
 * @returns {Promise<Uint8Array>}
 */
export default function renderDocument({ definition, footer, ruleColor }) {
  pdfmake.setTableLayouts({ ruled: createRuledLayout(ruleColor) });
  return pdfmake
    .createPdf({ ...definition, footer: footer && addPageNumber(footer) })
    .getBuffer();
}
