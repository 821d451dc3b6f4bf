import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SceneMap } from '@/components/map/SceneMap';
import type { PowderLayer } from '@/lib/powder/layer';
import { type Bounds, type Coordinate, getBounds, offsetCoordinate } from '@/lib/geometry';
import type { MapPin } from '@/lib/map/scene';
import { getBandColor } from '@/lib/powder/bands';
import { readSnowCm } from '@/lib/powder/surface';
import { getResort, listResortLifts, type ResortId } from '@/lib/resortCatalog';
import { colors } from '@/theme';

/** The share of the estimate's height that is kept free below it, for the attribution and a pin's caption. */
const SOUTH_MARGIN_RATIO = 0.22;
/** About as far as the estimate reaches beyond the lifts, so that the camera hardly moves when it arrives. */
const LIFT_MARGIN_M = 450;

interface PowderOverlayMapProps {
  resortId: ResortId;
  /** Null while loading, when the map shows only the lifts and runs. */
  layer: PowderLayer | null;
  /** Height of the controls drawn over the map. */
  topInset: number;
  accessibilityLabel: string;
}

function getLiftBounds(resortId: ResortId): Bounds {
  const stations = listResortLifts(getResort(resortId)).flatMap(({ bottom, top }) => [bottom, top ?? bottom]);
  return getBounds(
    stations.flatMap((station) =>
      [-LIFT_MARGIN_M, LIFT_MARGIN_M].map((marginM) => offsetCoordinate(station, marginM, marginM)),
    ),
  );
}

function addSouthMargin(bounds: Bounds): Bounds {
  return { ...bounds, south: bounds.south - (bounds.north - bounds.south) * SOUTH_MARGIN_RATIO };
}

/** The colour bands under the lifts and runs. One pin reads the deepest spot until the user taps another. */
export function PowderOverlayMap({ resortId, layer, topInset, accessibilityLabel }: PowderOverlayMapProps) {
  const { t } = useTranslation('powder');
  const [tappedSpot, setTappedSpot] = useState<Coordinate | null>(null);

  const pins = useMemo((): MapPin[] => {
    if (!layer) return [];
    const snowCm = tappedSpot ? readSnowCm(layer.surface, tappedSpot) : layer.deepestSpot.snowCm;
    const pin = { id: 'spot', coordinate: tappedSpot ?? layer.deepestSpot.coordinate };
    if (snowCm === null) {
      return [{ ...pin, color: colors.inactive, title: t('spot.outside'), accessibilityLabel: t('spot.outside') }];
    }
    if (snowCm === 0 && !tappedSpot) return [];
    const title = t(tappedSpot ? 'spot.tapped' : 'spot.deepest');
    const detail = t('depth', { snowCm });
    return [{ ...pin, color: getBandColor(snowCm), title, detail, accessibilityLabel: `${title} ${detail}` }];
  }, [layer, tappedSpot, t]);

  return (
    <SceneMap
      overlay={{ areas: layer?.areas, pins }}
      focus={addSouthMargin(layer?.bounds ?? getLiftBounds(resortId))}
      topInset={topInset}
      runStyle="muted"
      credits={t('credits')}
      accessibilityLabel={accessibilityLabel}
      onPress={setTappedSpot}
      onPinPress={() => setTappedSpot(null)}
    />
  );
}
