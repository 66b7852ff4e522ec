/** The basemap that the app draws itself when it has no map tiles. */
export const lightMapColors = {
  land: '#EFEADF',
  water: '#B3DCEA',
  border: '#C4BBA8',
  label: '#4F4A42',
};

export const darkMapColors: typeof lightMapColors = {
  land: '#1B2B33',
  water: '#0C3A4A',
  border: '#465D68',
  label: '#B9C5C9',
};
