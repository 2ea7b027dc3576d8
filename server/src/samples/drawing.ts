import sharp from 'sharp';

/** Sample photos are drawn. The SVG decoder is opened only for as long as our own drawing needs it. */
export async function render(svg: string): Promise<Buffer> {
  const decoder = { operation: ['VipsForeignLoadSvgBuffer'] };
  sharp.unblock(decoder);
  const picture = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="800" viewBox="0 0 120 80">${svg}</svg>`;
  return sharp(Buffer.from(picture))
    .jpeg()
    .toBuffer()
    .finally(() => sharp.block(decoder));
}
