const WIDTH = 384;
const HEIGHT = 512;

/** Draws what the stand-in front camera sees: a skier whose helmet and jacket follow `hue`. Returns a JPEG data URI. */
export function drawPortrait(hue: number): string {
  const canvas = Object.assign(document.createElement('canvas'), { width: WIDTH, height: HEIGHT });
  const context = canvas.getContext('2d') as CanvasRenderingContext2D;
  const layers: [color: string, path: string][] = [
    ['#9CC7EC', 'M0 0H384V512H0Z'],
    ['#F2F7FC', 'M0 300L70 200L150 290L300 170L384 270V512H0Z'],
    [`hsl(${hue} 70% 45%)`, 'M20 512Q30 370 150 350H234Q354 370 364 512Z'],
    ['#E8B48F', 'M108 220H276V270A84 92 0 0 1 108 270Z'],
    [`hsl(${hue + 160} 55% 38%)`, 'M96 262V216A96 96 0 0 1 288 216V262L272 240H112Z'],
    ['#141A24', 'M128 204H256A26 26 0 0 1 256 272H214L192 256L170 272H128A26 26 0 0 1 128 204Z'],
    [`hsl(${hue + 40} 90% 62%)`, 'M130 214H254A20 20 0 0 1 254 262H217L192 244L167 262H130A20 20 0 0 1 130 214Z'],
    ['#FFFFFF', 'M162 304H222A32 26 0 0 1 162 304Z'],
  ];
  for (const [color, path] of layers) {
    context.fillStyle = color;
    context.fill(new Path2D(path));
  }
  return canvas.toDataURL('image/jpeg');
}
