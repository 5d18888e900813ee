import { useEffect } from 'react';
import { useServices } from '../../../context/ServicesContext';
import { getDefaultZoom } from '../../../domain/layout/pages';

/** Gives the camera the page's zoom, and tells the map layers and slow jobs what is shown. */
export function usePageAnnouncement({ id, kind }, widgets, camera) {
  const { flyDisplay, widgetLayouts } = useServices();

  useEffect(() => {
    camera.showPage({
      zoomLevel: widgetLayouts.store.getState().zoomLevels[id] ?? getDefaultZoom(kind),
      saveZoom: (zoomLevel) => widgetLayouts.saveZoom(id, zoomLevel),
    });
  }, [camera, widgetLayouts, id, kind]);

  useEffect(() => {
    flyDisplay.setPage({ pageKind: kind, meterTypes: widgets.map(({ type }) => type) });
  }, [flyDisplay, kind, widgets]);
}
