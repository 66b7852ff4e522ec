/** Colors of the offline basemap and of the dark style of Google Maps. */
export const lightMapColors = {
  land: '#EFEADF',
  water: '#B3DCEA',
  park: '#CFE4C0',
  street: '#FFFFFF',
  border: '#C4BBA8',
  label: '#4F4A42',
};

export const darkMapColors: typeof lightMapColors = {
  land: '#1B2B33',
  water: '#0C3A4A',
  park: '#1D3F37',
  street: '#2F454F',
  border: '#465D68',
  label: '#B9C5C9',
};
