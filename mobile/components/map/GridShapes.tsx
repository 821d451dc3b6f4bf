import { memo } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import type { Coordinate } from '@/lib/geometry';
import { createProjection, type Viewport } from '@/lib/map/projection';
import type { MapLine, MapShapes } from '@/lib/map/scene';

/** Lines of one style share an SVG path; the order of first use is kept. */
function groupLinesByStyle(lines: MapLine[]): [string, MapLine[]][] {
  const linesByStyle = new Map<string, MapLine[]>();
  for (const line of lines) {
    const styleKey = `${line.color} ${line.opacity} ${line.width}`;
    const group = linesByStyle.get(styleKey) ?? [];
    group.push(line);
    linesByStyle.set(styleKey, group);
  }
  return [...linesByStyle];
}

export const GridShapes = memo(function GridShapes({ shapes, viewport }: { shapes: MapShapes; viewport: Viewport }) {
  const { toPoint } = createProjection(viewport);
  const formatPath = (path: readonly Coordinate[]) =>
    path
      .map(toPoint)
      .map(({ x, y }, index) => `${index === 0 ? 'M' : 'L'}${x.toFixed(1)} ${y.toFixed(1)}`)
      .join('');

  return (
    <G strokeLinecap="round" strokeLinejoin="round">
      {shapes.areas.map(({ id, outline, holes = [], color, opacity }) => (
        <Path
          key={id}
          d={[outline, ...holes].map(formatPath).join('')}
          fill={color}
          fillOpacity={opacity}
          fillRule="evenodd"
        />
      ))}
      {groupLinesByStyle(shapes.lines).map(([styleKey, lines]) => (
        <Path
          key={styleKey}
          d={lines.map((line) => formatPath(line.path)).join('')}
          fill="none"
          stroke={lines[0].color}
          strokeOpacity={lines[0].opacity}
          strokeWidth={lines[0].width}
        />
      ))}
      {shapes.dots.map(({ id, coordinate, color, radius }) => {
        const { x, y } = toPoint(coordinate);
        return <Circle key={id} cx={x} cy={y} r={radius} fill={color} />;
      })}
    </G>
  );
});
