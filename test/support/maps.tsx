import { Component } from 'react';

/** react-native-maps as host elements, named as its components are, which keep their props. */
const HostMap = 'MapView';
export const Marker = 'Marker';
export const Polygon = 'Polygon';
export const Polyline = 'Polyline';
export const Circle = 'Circle';

export default class MapView extends Component {
  animateToRegion() {}
  animateCamera() {}
  fitToCoordinates() {}
  render() {
    return <HostMap {...this.props} />;
  }
}
