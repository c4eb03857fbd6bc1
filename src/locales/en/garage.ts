export const garage = {
  title: 'Garage',
};
