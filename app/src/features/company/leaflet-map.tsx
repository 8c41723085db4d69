'use dom';

import type { Point } from '@tam/core/check-ins/distance';
import type { DOMProps } from 'expo/dom';
import L from 'leaflet';
import 'leaflet/dist/leaflet.css';
import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';

// On a phone this runs in a web view with a bundle of its own, so all that it needs comes as props.
interface Props {
  point: Point | null;
  radiusM: number;
  /** Where to start looking while there is no point. */
  near: Point | null;
  color: string;
  buttonSize: number;
  maxZoom: number;
  /** Gives a tile as a data address, or null where there is none. */
  loadTile: (z: number, x: number, y: number) => Promise<string | null>;
  onPick: (point: Point) => void;
  dom?: DOMProps;
}

const WORLD_ZOOM = 1;
const TOWN_ZOOM = 13;
const STREET_ZOOM = 16;
const ZOOM_PER_TAP = 3;

class RelayedTiles extends L.GridLayer {
  constructor(private readonly load: Props['loadTile']) {
    super({ updateWhenIdle: true, updateWhenZooming: false });
  }

  protected override createTile({ z, x, y }: L.Coords, done: L.DoneCallback): HTMLElement {
    const tile = document.createElement('div');
    void this.load(z, x, y).then((address) => {
      if (address) tile.style.background = `url(${address}) center / cover`;
      done(undefined, tile);
    });
    return tile;
  }
}

export default function LeafletMap({
  point,
  radiusM,
  near,
  color,
  buttonSize,
  maxZoom,
  loadTile,
  onPick,
}: Props): ReactNode {
  const frame = useRef<HTMLDivElement>(null);
  const shown = useRef<L.Map>(null);
  const load = useEffectEvent(loadTile);

  /** From far above a fingertip covers a whole town, so there a tap moves closer instead. */
  const tap = useEffectEvent((map: L.Map, at: L.LatLng) => {
    const { lat, lng } = at.wrap();
    if (map.getZoom() < TOWN_ZOOM) map.setView(at, map.getZoom() + ZOOM_PER_TAP);
    else onPick({ lat, lng });
  });

  const open = useEffectEvent((element: HTMLElement) => {
    // A zoom animation that outlives the map throws, and one under way drops the next move.
    const map = L.map(element, {
      attributionControl: false,
      zoomAnimation: false,
      // The wheel scrolls the surrounding form.
      scrollWheelZoom: false,
      minZoom: WORLD_ZOOM,
      maxZoom,
    });
    map.setView(point ?? near ?? [25, 10], point ? STREET_ZOOM : near ? TOWN_ZOOM : WORLD_ZOOM);
    map
      .addLayer(new RelayedTiles((z, x, y) => load(z, x, y)))
      .addControl(L.control.scale({ imperial: false }));
    return map.on('click', ({ latlng }) => tap(map, latlng));
  });

  useEffect(() => {
    if (!frame.current) return;
    const map = open(frame.current);
    const resizing = new ResizeObserver(() => map.invalidateSize());
    resizing.observe(frame.current);
    shown.current = map;
    return () => {
      resizing.disconnect();
      map.remove();
    };
  }, []);

  const { lat, lng } = point ?? {};
  useEffect(() => {
    const map = shown.current;
    if (!map || lat === undefined || lng === undefined) return;
    const centre = L.latLng(lat, lng);
    if (map.getZoom() < TOWN_ZOOM || !map.getBounds().contains(centre)) map.setView(centre, STREET_ZOOM);
    // Circles, because Metro leaves out the images of Leaflet's marker.
    const marks = L.layerGroup([
      L.circle(centre, { radius: radiusM, color, interactive: false }),
      L.circleMarker(centre, { radius: 4, color, fillOpacity: 1, interactive: false }),
    ]).addTo(map);
    return () => void marks.remove();
  }, [lat, lng, radiusM, color]);

  // Does not depend on the coordinates, so that moving the point keeps the user's zoom level.
  const hasPoint = point !== null;
  useEffect(() => {
    const map = shown.current;
    if (!map || !hasPoint || radiusM <= 0) return;
    const fittingZoom = map.getBoundsZoom(map.getCenter().toBounds(2 * radiusM));
    if (fittingZoom < map.getZoom()) map.setZoom(Math.max(fittingZoom, TOWN_ZOOM));
  }, [hasPoint, radiusM]);

  return (
    <>
      <style>{`.leaflet-container .leaflet-bar.leaflet-control a { width: ${buttonSize}px; height: ${buttonSize}px; line-height: ${buttonSize}px }`}</style>
      <div
        ref={frame}
        role="application"
        aria-label="Map"
        style={{ position: 'absolute', inset: 0, background: 'transparent' }}
      />
    </>
  );
}
