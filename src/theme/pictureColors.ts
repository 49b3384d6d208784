/** Colours on and around pictures. They are the same in both themes. */
export const photoColors = { viewer: '#000000', labelBackground: 'rgba(0, 0, 0, 0.6)' };

export const carColors = {
  paint: {
    mini: '#F2B134',
    compact: '#3B63FF',
    sedan: '#B4BDCB',
    estate: '#2F9E8F',
    suv: '#6B86B3',
    van: '#D3D9E3',
    luxury: '#566078',
    convertible: '#E0453A',
  },
  glass: '#22304A',
  tyre: '#303641',
  wheelArch: '#0E1116',
  rim: '#DDE2EA',
  fittings: '#566070',
  headlight: '#FFF7D6',
  tailLight: '#B81F1F',
  highlight: 'rgba(255, 255, 255, 0.45)',
  shade: 'rgba(0, 0, 0, 0.2)',
};
