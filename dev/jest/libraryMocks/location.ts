// Each component renders as a host element of its own name, so tests can read its props and fire its events.
jest.mock('react-native-maps', () => {
  const { Component, createElement } = jest.requireActual('react');
  class MapView extends Component {
    animateCamera() {}
    render() {
      return createElement('MapView', { testID: 'googleMap', ...this.props });
    }
  }
  class Marker extends Component {
    redraw() {}
    render() {
      return createElement('Marker', this.props);
    }
  }
  return {
    __esModule: true,
    default: MapView,
    PROVIDER_GOOGLE: 'google',
    Circle: 'Circle',
    Marker,
    Polygon: 'Polygon',
    Polyline: 'Polyline',
  };
});
