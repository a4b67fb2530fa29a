export const themeColors = {
  light: {
    background: '#F6F7FB',
    surface: '#FFFFFF',
    surfaceMuted: '#EEF0F6',
    surfaceRaised: '#FFFFFF',
    border: '#E4E7F0',
    buttonBorder: '#D3D8E5',
    outline: '#7F8699',
    text: '#14161D',
    textSecondary: '#585F72',
    accent: '#2F52D6',
    onAccent: '#FFFFFF',
    accentText: '#2F52D6',
    accentSurface: '#E8EDFF',
    successText: '#0B6E52',
    successSurface: '#DDF5EB',
    noticeText: '#855000',
    noticeSurface: '#FFF1D9',
    dangerText: '#B42335',
    dangerSurface: '#FDECEE',
    inverseSurface: '#171A23',
    onInverseSurface: '#FFFFFF',
    onInverseSurfaceSecondary: '#A9B0C3',
    scrim: '#0B0D1280',
  },
  dark: {
    background: '#0B0D12',
    surface: '#171A23',
    surfaceMuted: '#222634',
    surfaceRaised: '#3A4158',
    border: '#2A2F3E',
    buttonBorder: '#4A5168',
    outline: '#757D93',
    text: '#F4F6FB',
    textSecondary: '#A9B0C3',
    accent: '#4265E8',
    onAccent: '#FFFFFF',
    accentText: '#A3B6FF',
    accentSurface: '#1D2650',
    successText: '#72DDB6',
    successSurface: '#11322A',
    noticeText: '#F5C572',
    noticeSurface: '#372A10',
    dangerText: '#FF9BA6',
    dangerSurface: '#3B1A20',
    inverseSurface: '#171A23',
    onInverseSurface: '#FFFFFF',
    onInverseSurfaceSecondary: '#A9B0C3',
    scrim: '#000000B3',
  },
};

export const themeShadows = {
  light: {
    card: '0px 6px 18px #1C28540D',
    button: '0px 8px 18px #2F52D640',
    floating: '0px 4px 14px #14161D24',
  },
  dark: {
    card: '0px 6px 18px #00000000',
    button: '0px 8px 18px #4265E826',
    floating: '0px 4px 14px #00000066',
  },
};

export const glowColors = { left: '#7FDDC9', center: '#6E9BFF', right: '#B79CFF' };

export const movingColors = {
  background: '#000000',
  text: '#D9DCE5',
  textSecondary: '#A9B0C3',
  outline: '#6B7183',
  progress: '#262A36',
};

export const exerciseColors = {
  backgroundTop: '#171D4A',
  backgroundBottom: '#0B0D12',
  control: '#2C3158',
  orb: ['#C9F5E8', '#7FB0FF', '#5560E8', '#8B5FD9'],
  glow: '#5B7BFF',
  halo: '#8FA9FF',
  ring: '#C5D2FF',
  ringTrack: '#FFFFFF1F',
};

export const roadFeatureColors = {
  highway: '#8B6CF0',
  bridge: '#149CB0',
  tunnel: '#6F7B96',
  toll: '#C98410',
  ferry: '#2F8FE0',
  junction: '#D9679C',
};
