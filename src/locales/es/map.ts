import type { map as en } from '../en/map';

export const map: typeof en = {
  keys: 'Vista del mapa. Las flechas del teclado la mueven.',
  zoomIn: 'Acercar',
  zoomOut: 'Alejar',
  recentre: 'Volver a centrar el mapa',
  you: 'Su ubicación',
  origin: 'Inicio',
  destination: 'Destino',
  pickup: 'Recogida',
  dropoff: 'Llegada',
  van: 'camioneta {{colour}}',
  plate: '{{van}}, placa {{plate}}',
  lastSeen: 'vista {{ago}}',
};
