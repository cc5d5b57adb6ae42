// SCAFFOLD
export type Geocoder = object;
export type MapViewComponent = object;
