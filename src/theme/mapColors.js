import { roadFeatureColors } from './colors';

export const mapColors = {
  light: {
    background: '#E6EBF5',
    grid: '#D8DFEE',
    route: '#2F52D6',
    routeCasing: '#FFFFFF',
    alternative: '#97A3C4',
    highlight: '#2F52D640',
  },
  dark: {
    background: '#161B2B',
    grid: '#20273B',
    route: '#8FA9FF',
    routeCasing: '#0B0D12',
    alternative: '#66708F',
    highlight: '#C5D2FF59',
  },
};

export const featureColors = {
  highway: roadFeatureColors.highway,
  bridge: roadFeatureColors.bridge,
  tunnel: roadFeatureColors.tunnel,
  toll: roadFeatureColors.toll,
  ferry: roadFeatureColors.ferry,
  merge: roadFeatureColors.junction,
  roundabout: roadFeatureColors.junction,
  crossTrafficTurn: roadFeatureColors.junction,
  trafficSignals: roadFeatureColors.junction,
};
