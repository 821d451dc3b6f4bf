import type { Lens } from '@/services/camera';

export const SCENE_WIDTH = 360;
export const SCENE_HEIGHT = 640;
const HORIZON_Y = 320;
const SNOWFLAKE_COUNT = 40;

/** Draws what the stand-in camera sees: a mountain under falling snow, mirrored for the front lens. */
export function drawScene(context: CanvasRenderingContext2D, lens: Lens, timeMs: number): void {
  context.setTransform(lens === 'front' ? -1 : 1, 0, 0, 1, lens === 'front' ? SCENE_WIDTH : 0, 0);
  const sky = context.createLinearGradient(0, 0, 0, HORIZON_Y);
  sky.addColorStop(0, '#3F7CBD');
  sky.addColorStop(1, '#A9D0F0');
  context.fillStyle = sky;
  context.fillRect(0, 0, SCENE_WIDTH, HORIZON_Y);

  const shapes = [
    ['#F5F9FF', 'M0 320L150 196L176 192L196 320Z'],
    ['#C5D7EC', 'M176 192L200 200L270 268L360 312V320H196Z'],
    ['#E6EFF8', 'M0 320H360V640H0Z'],
    ['#D3E1F0', 'M0 470Q150 400 360 430V640H0Z'],
  ];
  for (const [color, path] of shapes) {
    context.fillStyle = color;
    context.fill(new Path2D(path));
  }

  context.fillStyle = '#FFFFFF';
  for (let index = 0; index < SNOWFLAKE_COUNT; index++) {
    const x = (index * 137 + timeMs / 80) % SCENE_WIDTH;
    const y = (index * index * 53 + timeMs / (20 + (index % 10))) % SCENE_HEIGHT;
    context.fillRect(x, y, 2, 2);
  }
}
