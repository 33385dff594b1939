'use dom';

import 'leaflet/dist/leaflet.css';
import './leafletView.css';
import type { Place } from '@campus/domain/schemas/place';
import type { DOMProps } from 'expo/dom';
import { type ReactElement, useEffect, useLayoutEffect, useRef, useState } from 'react';
import type { Scene, SceneEvents } from '../surface';
import { LeafletStage } from './LeafletStage';

export interface LeafletViewProps extends SceneEvents {
  scene: Scene;
  tileUrl: string | null;
  inWebView: boolean;
  /** A web view is sent all its props at each render, so the places are asked for, and only when this changes. */
  placesRevision: number;
  loadPlaces: () => Promise<Place[]>;
  dom?: DOMProps;
}

/** The Leaflet map: a plain component in a browser, and a web view on Android. */
export default function LeafletView(props: LeafletViewProps): ReactElement {
  const { scene, tileUrl, placesRevision } = props;
  const host = useRef<HTMLDivElement>(null);
  const latest = useRef(props);
  const [stage, setStage] = useState<LeafletStage>();
  useLayoutEffect(() => {
    latest.current = props;
  });

  useLayoutEffect(() => {
    if (!host.current) return;
    const events: SceneEvents = {
      onPick: (point) => latest.current.onPick(point),
      onMarkerPress: (id) => latest.current.onMarkerPress(id),
      onUserMove: () => latest.current.onUserMove(),
      onDrawn: () => latest.current.onDrawn(),
    };
    const created = new LeafletStage(host.current, latest.current.scene, events, latest.current.inWebView);
    setStage(created);
    return () => created.remove();
  }, [scene.interactive]);

  // Callers build their markers anew at each render: only a real change is worth a repaint.
  const sceneKey = JSON.stringify(scene);
  useLayoutEffect(() => stage?.show(latest.current.scene), [stage, sceneKey]);
  useLayoutEffect(() => stage?.setTiles(tileUrl), [stage, tileUrl]);

  useEffect(() => {
    if (!stage) return;
    let current = true;
    void latest.current.loadPlaces().then((places) => current && stage.setPlaces(places));
    return () => {
      current = false;
    };
  }, [stage, placesRevision]);

  return <div ref={host} className="campus-map-host" />;
}
