import jsQR from 'jsqr';

const MIN_QR_SIZE_PX = 56;
const CANVAS_SIZE_PX = 600;
const QUIET_ZONE_PX = 50;

async function decodeSvg(svg: SVGElement): Promise<string | null> {
  const image = new Image();
  // `onload` fires in a background tab, where `decode` may wait for a frame.
  await new Promise(resolve => {
    image.onload = image.onerror = resolve;
    image.src = `data:image/svg+xml,${encodeURIComponent(new XMLSerializer().serializeToString(svg))}`;
  });
  const context = new OffscreenCanvas(CANVAS_SIZE_PX, CANVAS_SIZE_PX).getContext(
    '2d',
  ) as OffscreenCanvasRenderingContext2D;
  context.fillStyle = 'white';
  context.fillRect(0, 0, CANVAS_SIZE_PX, CANVAS_SIZE_PX);
  const side = CANVAS_SIZE_PX - 2 * QUIET_ZONE_PX;
  context.drawImage(image, QUIET_ZONE_PX, QUIET_ZONE_PX, side, side);
  return (
    jsQR(
      context.getImageData(0, 0, CANVAS_SIZE_PX, CANVAS_SIZE_PX).data,
      CANVAS_SIZE_PX,
      CANVAS_SIZE_PX,
    )?.data ?? null
  );
}

/** Decodes the QR code on this tab's screen from its pixels, as a camera would. */
export async function decodeVisibleQr(): Promise<string | null> {
  const candidates = [...document.querySelectorAll('svg')].filter(
    svg =>
      !svg.closest('[aria-hidden="true"]') && svg.getBoundingClientRect().width >= MIN_QR_SIZE_PX,
  );
  return (await Promise.all(candidates.map(decodeSvg))).find(text => text !== null) ?? null;
}
