import { type PageImage, renderPageImages } from "./pageImages";

const PAGE_WIDTH_PT = 595;
const PAGE_HEIGHT_PT = 842;
// Objects 1 and 2 are the catalog and the page tree. Each page has a dictionary, content and image.
const FIRST_PAGE_OBJECT_NUMBER = 3;
const OBJECTS_PER_PAGE = 3;

function getPageObjectNumber(pageIndex: number): number {
  return FIRST_PAGE_OBJECT_NUMBER + pageIndex * OBJECTS_PER_PAGE;
}

function buildStream(dictionaryEntries: string, data: Blob): Blob {
  return new Blob([
    `<< ${dictionaryEntries} /Length ${data.size} >>\nstream\n`,
    data,
    "\nendstream",
  ]);
}

function buildPageObjects({ jpeg, width, height }: PageImage, pageIndex: number): BlobPart[] {
  const objectNumber = getPageObjectNumber(pageIndex);
  return [
    `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 ${PAGE_WIDTH_PT} ${PAGE_HEIGHT_PT}]
      /Contents ${objectNumber + 1} 0 R /Resources << /XObject << /Page ${objectNumber + 2} 0 R >> >> >>`,
    buildStream("", new Blob([`${PAGE_WIDTH_PT} 0 0 ${PAGE_HEIGHT_PT} 0 0 cm /Page Do`])),
    buildStream(
      `/Subtype /Image /Width ${width} /Height ${height}
        /ColorSpace /DeviceRGB /BitsPerComponent 8 /Filter /DCTDecode`,
      jpeg,
    ),
  ];
}

/** Returns an A4 PDF whose pages are images: a browser cannot print to a file without a dialog. */
export async function renderPdf(html: string): Promise<Blob> {
  const pages = await renderPageImages(html);
  const pageReferences = pages.map((_, index) => `${getPageObjectNumber(index)} 0 R`);
  const objects = [
    "<< /Type /Catalog /Pages 2 0 R >>",
    `<< /Type /Pages /Count ${pages.length} /Kids [${pageReferences.join(" ")}] >>`,
    ...pages.flatMap(buildPageObjects),
  ];

  let body = new Blob(["%PDF-1.4\n"]);
  const crossReferences = ["0000000000 65535 f \n"];
  for (const [index, object] of objects.entries()) {
    crossReferences.push(`${String(body.size).padStart(10, "0")} 00000 n \n`);
    body = new Blob([body, `${index + 1} 0 obj\n`, object, "\nendobj\n"]);
  }
  return new Blob([
    body,
    `xref\n0 ${crossReferences.length}\n${crossReferences.join("")}`,
    `trailer\n<< /Size ${crossReferences.length} /Root 1 0 R >>\nstartxref\n${body.size}\n%%EOF\n`,
  ]);
}
